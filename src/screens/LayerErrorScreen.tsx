import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { closeDialog } from '@/src/stores/dialogStore';

/**
 * The fallback for a render error in a dialog, a notice or the lock. It is outside the lock, so
 * unlike the recovery screen it offers no access to the journal.
 */
export function LayerErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  function retryWithoutDialog(): void {
    closeDialog(null);
    onRetry();
  }

  return (
    <ScreenLayout footer={<Button label="Try again" onPress={retryWithoutDialog} />}>
      <EmptyState
        icon="construct"
        tone="caution"
        title="Something went wrong"
        message="What you saved is still on this phone. The help buttons above still work."
      />
    </ScreenLayout>
  );
}
