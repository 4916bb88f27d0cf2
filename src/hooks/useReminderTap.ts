import { useEffect, useEffectEvent } from 'react';

import { refreshClock } from '@/src/stores/clockStore';
import { useLockStatus } from '@/src/stores/lockStore';

import { useServices } from './useServices';

/** Calls `onTap` for each tapped reminder. A tap waits until `isReady` and the app is unlocked. */
export function useReminderTap(onTap: () => void, isReady: boolean): void {
  const { notifications } = useServices();
  const isUnlocked = useLockStatus() === 'unlocked';
  const handleTap = useEffectEvent(onTap);

  useEffect(() => {
    if (!isReady || !isUnlocked) return;
    return notifications.subscribeToTaps(() => {
      // The tap can arrive before the foreground event, while the clock store holds a past day.
      refreshClock();
      handleTap();
    });
  }, [notifications, isReady, isUnlocked]);
}
