import { useState, type ReactElement } from 'react';

import { RecoveryBackup } from '@/src/components/recovery/RecoveryBackup';
import { RecoveryDeleteAll } from '@/src/components/recovery/RecoveryDeleteAll';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

const CONTENT_BY_CAUSE = {
  readFailed: {
    title: 'Your journal didn’t open',
    message:
      'Nothing has been changed or erased. Close Evenkeel completely, then open it again. The help buttons above still work.',
  },
  newerFormat: {
    title: 'Update Evenkeel to open your journal',
    message:
      'It was saved by a newer version of the app. Nothing has been changed or erased. The help buttons above still work.',
  },
  renderError: {
    title: 'Something went wrong on that screen',
    message: 'What you saved is still on this phone. The help buttons above still work.',
  },
};

type Props = {
  cause: keyof typeof CONTENT_BY_CAUSE;
  /** Mounts the navigator again. After a delete-all, it opens at onboarding. */
  onRetry?: () => void;
};

/** Replaces the navigator, so it cannot use navigation. */
export function RecoveryScreen({ cause, onRetry }: Props): ReactElement {
  const [view, setView] = useState<'overview' | 'backup' | 'deleteAll'>('overview');
  const viewProps = { isPartial: cause !== 'renderError', onBack: () => setView('overview') };
  useAnnouncement(view === 'overview' ? CONTENT_BY_CAUSE[cause].title : null);

  if (view === 'backup') return <RecoveryBackup {...viewProps} />;
  if (view === 'deleteAll') return <RecoveryDeleteAll {...viewProps} onJournalErased={onRetry} />;

  return (
    <ScreenLayout footer={onRetry && <Button label="Try again" onPress={onRetry} />}>
      <EmptyState icon="construct" tone="neutral" {...CONTENT_BY_CAUSE[cause]} />
      <RowGroup>
        <ListRow
          title="Make a backup"
          subtitle="Save whatever could be read"
          leading={<IconTile icon="archive" />}
          onPress={() => setView('backup')}
        />
        <ListRow
          title="Delete all data"
          titleColor="danger"
          subtitle="Erase everything and start again"
          leading={<IconTile icon="trash" tone="danger" />}
          onPress={() => setView('deleteAll')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
