import { useStore } from 'zustand';

import { getCheckInKey } from '@/src/lib/storage/storageKeys';
import type { CheckIn } from '@/src/types/checkIn';

import { createCollectionStore } from './persistence/createCollectionStore';

export const checkInStore = createCollectionStore<CheckIn>({
  name: 'checkIns',
  getKey: getCheckInKey,
});

export function useCheckIns(): CheckIn[] {
  return useStore(checkInStore.state, (state) => state.records);
}

export function useCheckIn(date: string): CheckIn | undefined {
  return useStore(checkInStore.state, () => findCheckIn(date));
}

/** Searches only the month of `date`. */
export function findCheckIn(date: string): CheckIn | undefined {
  const monthCheckIns = checkInStore.state.getState().partitions.get(getCheckInKey({ date }));
  return monthCheckIns?.find((checkIn) => checkIn.date === date);
}
