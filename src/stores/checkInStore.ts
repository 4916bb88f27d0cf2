import { useStore } from 'zustand';

import { getCheckInKey } from '@/src/lib/storage/storageKeys';
import { EMPTY_ANSWERS, type CheckIn, type CheckInAnswers } from '@/src/types/checkIn';

import { createCollectionStore } from './persistence/createCollectionStore';
import { applyRecordChanges, createRecordFields } from './recordFields';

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

/** Updates the check-in of `date`, or starts its draft, so that a date never has two. */
export function saveCheckInAnswers(date: string, answers: Partial<CheckInAnswers>): void {
  const checkIn = findCheckIn(date) ?? createDraft(date);
  checkInStore.saveRecord(applyRecordChanges(checkIn, answers));
}

/** Sets the step at which the draft of `date` resumes. Does nothing if `date` has no draft. */
export function saveDraftStep(date: string, step: number): void {
  updateDraft(date, { step });
}

/** Does nothing if `date` has no draft. The draft must have all four cluster ratings. */
export function completeDraft(date: string): void {
  updateDraft(date, { status: 'complete' });
}

function createDraft(date: string): CheckIn {
  return { ...createRecordFields(), date, status: 'draft', step: 0, ...EMPTY_ANSWERS };
}

function updateDraft(date: string, changes: Partial<CheckIn>): void {
  const checkIn = findCheckIn(date);
  if (checkIn?.status === 'draft') checkInStore.saveRecord(applyRecordChanges(checkIn, changes));
}
