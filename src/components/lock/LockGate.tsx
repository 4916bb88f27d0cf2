import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Layer } from '@/src/components/ui/Layer';
import { ServicesContext, useServices } from '@/src/hooks/useServices';
import type { Services } from '@/src/services/services';
import { isAppLocked, useLockStatus } from '@/src/stores/lockStore';

import { LockScreen } from './LockScreen';

/**
 * On Android a hardware keyboard can focus and press a covered control, but not one with
 * `display: none`. On iOS `Layer` already prevents focus, and that style would destroy the native
 * navigation stack.
 */
const LOCKED_STYLE = { display: Platform.OS === 'ios' ? 'flex' : 'none' } as const;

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
        <View collapsable={false} className="flex-1" style={status === 'locked' && LOCKED_STYLE}>
          <ServicesContext value={muteAnnouncementsWhileLocked(services)}>
            {children}
          </ServicesContext>
        </View>
      </Layer>
      {isCovered && (
        <View className="absolute inset-0 bg-background">
          {status === 'locked' && <LockScreen />}
        </View>
      )}
    </>
  );
}
