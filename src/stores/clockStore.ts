import { create } from 'zustand';

import { toLocalDate } from '@/src/lib/dates/localDate';

type Clock = { now: Date; today: string };

function readClock(): Clock {
  const now = new Date();
  return { now, today: toLocalDate(now) };
}

// React Compiler memoizes `new Date()` in a render, so components read the time from this store.
const useClockStore = create<Clock>(readClock);

export function refreshClock(): void {
  useClockStore.setState(readClock());
}

/** Returns the local date. It changes at midnight and on foreground. */
export function useToday(): string {
  return useClockStore((clock) => clock.today);
}

/** Returns the current time, at most one minute old. */
export function useNow(): Date {
  return useClockStore((clock) => clock.now);
}
