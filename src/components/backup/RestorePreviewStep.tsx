import type { ReactElement } from 'react';

import { Badge } from '@/src/components/ui/Badge';
import { Button } from '@/src/components/ui/Button';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { Text } from '@/src/components/ui/Text';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useServices } from '@/src/hooks/useServices';
import type { RestorePreview } from '@/src/lib/backup/previewRestore';
import { formatDateRange, formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { showMessageDialog } from '@/src/stores/dialogStore';
import { restoreBackup } from '@/src/stores/journalBackup';
import type { Backup } from '@/src/types/backup';

import type { RestoreOutcome } from './RestoreResultStep';

const FAILURE_DIALOG = {
  title: 'The backup couldn’t be restored',
  message: 'Nothing on this phone has changed.',
};
const WRITE_FAILURE_DIALOG = {
  title: 'The restore isn’t fully saved',
  message: 'Keep your backup file, free some space and try again.',
};

type Props = {
  backup: Backup;
  preview: RestorePreview;
  onRestored: (outcome: RestoreOutcome) => void;
};

export function RestorePreviewStep({ backup, preview, onRestored }: Props): ReactElement {
  const { collections, filledLabels, dateRange, hasChanges } = preview;
  const { storage } = useServices();
  const title = `Backup from ${formatFullDate(getTimestampDate(backup.createdAt))}`;
  useAnnouncement(title);

  async function applyBackup(): Promise<void> {
    const isStored = await restoreBackup(storage, backup);
    if (isStored) onRestored(hasChanges ? 'restored' : 'unchanged');
    else showMessageDialog(WRITE_FAILURE_DIALOG);
  }

  const { isRunning, startTask } = useExclusiveTask(applyBackup, () =>
    showMessageDialog(FAILURE_DIALOG),
  );

  return (
    <StackScreen
      title="Restore"
      footer={<Button label="Restore this backup" isBusy={isRunning} onPress={startTask} />}
    >
      {backup.isPartial && (
        <Notice
          tone="caution"
          icon="warning"
          message="Part of the journal couldn’t be read when this backup was made. If you have an earlier one, restore that too."
        />
      )}
      {!hasChanges && (
        <Notice
          icon="checkmark-circle"
          message="This phone already has everything in this backup."
        />
      )}
      <RowGroup>
        <ListRow
          title={title}
          subtitle={
            dateRange ? `Covers ${formatDateRange(dateRange)}` : 'It has no check-ins or sessions.'
          }
          leading={<IconTile icon="archive" />}
        />
        {collections.map(({ noun, totalCount, newCount }) => (
          <ListRow
            key={noun}
            title={formatCount(totalCount, noun)}
            accessory={
              <Badge
                label={newCount > 0 ? `${formatInteger(newCount)} to add` : 'Nothing new'}
                tone={newCount > 0 ? 'primary' : 'neutral'}
              />
            }
          />
        ))}
        {filledLabels.length > 0 && (
          <ListRow title="Also fills in" subtitle={joinDetails(filledLabels)} />
        )}
      </RowGroup>
      {Object.keys(backup.quarantine).length > 0 && (
        <Notice message="This backup also holds damaged data that was set aside. It will be kept, but won’t show in your journal." />
      )}
      {hasChanges && (
        <Text variant="caption" color="foregroundMuted" className="px-1">
          Nothing on this phone is deleted, and anything you deleted since this backup comes back.
          Your reminder and app lock stay as they are.
        </Text>
      )}
    </StackScreen>
  );
}
