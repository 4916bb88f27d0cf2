import { useStore } from 'zustand';

import { getCopingRunKey } from '@/src/lib/storage/storageKeys';
import type { CopingRun } from '@/src/types/copingRun';

import { createCollectionStore } from './persistence/createCollectionStore';

export const copingRunStore = createCollectionStore<CopingRun>({
  name: 'copingRuns',
  getKey: getCopingRunKey,
});

export function useCopingRuns(): CopingRun[] {
  return useStore(copingRunStore.state, (state) => state.records);
}
