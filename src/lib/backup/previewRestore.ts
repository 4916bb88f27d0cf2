import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { DateRange } from '@/src/types/common';
import type { Journal } from '@/src/types/journal';

import { mergeJournal } from './mergeJournal';

const COLLECTIONS = [
  { storeName: 'checkIns', noun: 'check-in' },
  { storeName: 'sessions', noun: 'session' },
  { storeName: 'products', noun: 'product' },
  { storeName: 'breaks', noun: 'tolerance break' },
  { storeName: 'copingRuns', noun: 'coping exercise' },
  { storeName: 'triggers', noun: 'trigger' },
  { storeName: 'sessionDrafts', noun: 'unsaved session' },
] as const;

const VALUE_STORES = [
  { storeName: 'emergencyCard', label: 'Emergency card' },
  { storeName: 'report', label: 'Report details' },
  { storeName: 'settings', label: 'Preferences' },
] as const;

export type RestorePreview = {
  /** The non-empty collections of the backup. `newCount` includes check-ins that replace drafts. */
  collections: { noun: string; totalCount: number; newCount: number }[];
  /** The labels of the other stores that the restore changes. */
  filledLabels: string[];
  /** The dates of the first and last check-in or session; null if the backup has neither. */
  dateRange: DateRange | null;
  hasChanges: boolean;
};

/** Describes `incoming`, and what merging it would add to `local`. */
export function previewRestore(local: Journal, incoming: Journal): RestorePreview {
  const merged = mergeJournal(local, incoming);
  const collections = COLLECTIONS.map(({ storeName, noun }) => ({
    noun,
    totalCount: incoming[storeName].length,
    newCount: countChangedRecords(local[storeName], merged[storeName]),
  })).filter(({ totalCount }) => totalCount > 0);
  const filledLabels = VALUE_STORES.filter(
    ({ storeName }) => merged[storeName] !== local[storeName],
  ).map(({ label }) => label);

  return {
    collections,
    filledLabels,
    dateRange: getDateRange(incoming),
    hasChanges: filledLabels.length > 0 || collections.some(({ newCount }) => newCount > 0),
  };
}

/** Relies on the merge keeping each unchanged record's identity and index. */
function countChangedRecords(local: object[], merged: object[]): number {
  return merged.filter((record, index) => record !== local[index]).length;
}

function getDateRange({ checkIns, sessions }: Journal): DateRange | null {
  const dates = checkIns
    .map(({ date }) => date)
    .concat(sessions.map(({ startedAt }) => getTimestampDate(startedAt)));
  if (dates.length === 0) return null;
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
