import { useStore } from 'zustand';

import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { createCollectionStore } from './persistence/createCollectionStore';

export const breakStore = createCollectionStore<ToleranceBreak>({ name: 'breaks' });

export function useBreaks(): ToleranceBreak[] {
  return useStore(breakStore.state, (state) => state.records);
}

export function useActiveBreak(): ToleranceBreak | undefined {
  return useBreaks().find(({ status }) => status === 'active');
}
