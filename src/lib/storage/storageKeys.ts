import { getDateMonth } from '@/src/lib/dates/localDate';
import type { CheckIn } from '@/src/types/checkIn';
import type { RecordFields } from '@/src/types/common';

export const QUARANTINE_KEY_PREFIX = 'quarantine/';

// The growing stores take one key per month, because Android cannot read a value above 2 MB.
// The month comes from a field that never changes, so an edit never moves a record between keys.

export function getCheckInKey({ date }: Pick<CheckIn, 'date'>): string {
  return `checkIns/${getDateMonth(date)}`;
}

export function getProductKey({ createdAt }: RecordFields): string {
  return `products/${getDateMonth(createdAt)}`;
}

export function getSessionKey({ createdAt }: RecordFields): string {
  return `sessions/${getDateMonth(createdAt)}`;
}

export function getCopingRunKey({ createdAt }: RecordFields): string {
  return `copingRuns/${getDateMonth(createdAt)}`;
}

/** Returns the part of `key` before the first slash: `sessions` for `sessions/2027-01`. */
export function getKeyPrefix(key: string): string {
  const separatorIndex = key.indexOf('/');
  return separatorIndex === -1 ? key : key.slice(0, separatorIndex);
}
