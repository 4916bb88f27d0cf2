import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { closeDialog } from '@/src/stores/dialogStore';

const TITLE = 'Something went wrong';

/**
 * The fallback for a render error in a dialog, a notice or the lock. It is outside the lock, so
 * unlike the recovery screen it offers no access to the journal.
 */
export function LayerErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  useAnnouncement(TITLE);

  function retryWithoutDialog(): void {
    closeDialog(null);
    onRetry();
  }

  return (
    <ScreenLayout footer={<Button label="Try again" onPress={retryWithoutDialog} />}>
      <View className="grow justify-center">
        <EmptyState
          icon="construct"
          tone="neutral"
          title={TITLE}
          message="What you saved is still on this phone. The help buttons above still work."
        />
      </View>
    </ScreenLayout>
  );
}
