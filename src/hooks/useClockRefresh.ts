import { useEffect } from 'react';

import { MS_PER_MINUTE } from '@/src/constants/time';
import { refreshClock } from '@/src/stores/clockStore';

import { useForeground } from './useAppStateChange';

/** Refreshes the clock store at the start of every minute, midnight included, and on foreground. */
export function useClockRefresh(): void {
  useForeground(refreshClock);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshAndSchedule(): void {
      refreshClock();
      timer = setTimeout(refreshAndSchedule, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    refreshAndSchedule();
    return () => clearTimeout(timer);
  }, []);
}
