import { useEffect } from 'react';

import { refreshClock } from '@/src/stores/clockStore';

import { useForeground } from './useAppStateChange';

const MS_PER_MINUTE = 60_000;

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
