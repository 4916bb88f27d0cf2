import { useStore } from 'zustand';

import { applyDayCheck, type DayCheck } from '@/src/lib/breaks/breakRules';
import { toLocalDate, toTimestamp } from '@/src/lib/dates/localDate';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { createCollectionStore } from './persistence/createCollectionStore';
import { applyRecordChanges, createRecordFields } from './recordFields';

export const breakStore = createCollectionStore<ToleranceBreak>({ name: 'breaks' });

function findActiveBreak(breaks: ToleranceBreak[]): ToleranceBreak | undefined {
  return breaks.find(({ status }) => status === 'active');
}

export function useBreaks(): ToleranceBreak[] {
  return useStore(breakStore.state, (state) => state.records);
}

export function useActiveBreak(): ToleranceBreak | undefined {
  return findActiveBreak(useBreaks());
}

/** Does nothing while another break is active. */
export function startBreak(plan: Pick<ToleranceBreak, 'goalDays' | 'startDate'>): void {
  if (findActiveBreak(breakStore.getData())) return;
  breakStore.saveRecord({
    ...createRecordFields(),
    ...plan,
    status: 'active',
    checkedDays: [],
    endedAt: null,
  });
}

/** Saves and returns the result of `applyDayCheck`. */
export function saveDayCheck(toleranceBreak: ToleranceBreak, dayCheck: DayCheck): ToleranceBreak {
  const updatedBreak = applyDayCheck(toleranceBreak, dayCheck, toTimestamp(new Date()));
  breakStore.saveRecord(updatedBreak);
  return updatedBreak;
}

export function endBreak(activeBreak: ToleranceBreak): void {
  const endedAt = toTimestamp(new Date());
  breakStore.saveRecord(applyRecordChanges(activeBreak, { status: 'ended', endedAt }));
}

/** Ends `activeBreak` and starts one with the same goal today. */
export function resetBreak(activeBreak: ToleranceBreak): void {
  endBreak(activeBreak);
  startBreak({ goalDays: activeBreak.goalDays, startDate: toLocalDate(new Date()) });
}
