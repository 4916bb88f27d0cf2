import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';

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

type Props = { cause: keyof typeof CONTENT_BY_CAUSE; onRetry?: () => void };

/** Replaces the navigator, so it cannot use navigation. */
export function RecoveryScreen({ cause, onRetry }: Props): ReactElement {
  return (
    <ScreenLayout footer={onRetry && <Button label="Try again" onPress={onRetry} />}>
      <EmptyState icon="construct" tone="caution" {...CONTENT_BY_CAUSE[cause]} />
    </ScreenLayout>
  );
}
