import { useState, type ReactElement } from 'react';

import { DialogHost } from '@/src/components/app/DialogHost';
import { NoticeArea } from '@/src/components/app/NoticeArea';
import { ToastHost } from '@/src/components/app/ToastHost';
import { ErrorBoundary } from '@/src/components/ui/ErrorBoundary';
import { LoadingScreen } from '@/src/screens/LoadingScreen';
import { RecoveryScreen } from '@/src/screens/RecoveryScreen';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';

import { RootNavigator } from './RootNavigator';

/** Everything that shows stored data: the navigator or the recovery screen, with their dialogs. */
export function JournalLayer(): ReactElement {
  const loadStatus = useStorageStatusStore((state) => state.loadStatus);
  const [isRetry, setIsRetry] = useState(false);
  if (loadStatus === 'loading') return <LoadingScreen />;

  return (
    <DialogHost>
      <NoticeArea />
      {loadStatus === 'ready' ? (
        <ErrorBoundary
          renderFallback={(retry) => (
            <RecoveryScreen
              cause="renderError"
              onRetry={() => {
                setIsRetry(true);
                retry();
              }}
            />
          )}
        >
          <RootNavigator isRetry={isRetry} />
        </ErrorBoundary>
      ) : (
        <RecoveryScreen cause={loadStatus} />
      )}
      <ToastHost />
    </DialogHost>
  );
}
