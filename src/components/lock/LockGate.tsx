import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Layer } from '@/src/components/ui/Layer';
import { ServicesContext, useServices } from '@/src/hooks/useServices';
import type { Services } from '@/src/services/services';
import { isAppLocked, useLockStatus } from '@/src/stores/lockStore';

import { LockScreen } from './LockScreen';

/** An announcement is spoken even if the view that makes it is hidden from screen readers. */
function muteAnnouncementsWhileLocked(services: Services): Services {
  const { screenReader } = services;
  return {
    ...services,
    screenReader: {
      ...screenReader,
      announce(message) {
        if (!isAppLocked()) screenReader.announce(message);
      },
    },
  };
}

/**
 * Keeps `children` mounted, so that nothing typed is lost, beneath an opaque cover. The cover is
 * already there in the background, so that no frame of `children` precedes the lock on return.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const status = useLockStatus();
  const isCovered = status !== 'unlocked';

  return (
    <>
      <Layer isCovered={isCovered}>
        <ServicesContext value={muteAnnouncementsWhileLocked(services)}>{children}</ServicesContext>
      </Layer>
      {isCovered && (
        <View className="absolute inset-0 bg-background">
          {status === 'locked' && <LockScreen />}
        </View>
      )}
    </>
  );
}
