import { useStore } from 'zustand';

import { getCopingRunKey } from '@/src/lib/storage/storageKeys';
import type { CopingRun } from '@/src/types/copingRun';

import { createCollectionStore } from './persistence/createCollectionStore';
import { applyRecordChanges, createRecordFields } from './recordFields';

export const copingRunStore = createCollectionStore<CopingRun>({
  name: 'copingRuns',
  getKey: getCopingRunKey,
});

export function useCopingRuns(): CopingRun[] {
  return useStore(copingRunStore.state, (state) => state.records);
}

/** Stores a run as not completed when it starts, so that it survives a force-quit. */
export function logCopingRunStart(toolId: string): CopingRun {
  const fields = createRecordFields();
  const run = { ...fields, toolId, startedAt: fields.createdAt, completed: false, outcome: null };
  copingRunStore.saveRecord(run);
  return run;
}

export function updateCopingRun(
  run: CopingRun,
  changes: Partial<Pick<CopingRun, 'completed' | 'outcome'>>,
): CopingRun {
  const updatedRun = applyRecordChanges(run, changes);
  copingRunStore.saveRecord(updatedRun);
  return updatedRun;
}
