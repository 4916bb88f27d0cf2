import { groupBy } from '@/src/lib/collections/groupBy';
import { encodeEnvelope } from '@/src/lib/storage/envelope';
import {
  getCheckInKey,
  getCopingRunKey,
  getProductKey,
  getSessionKey,
} from '@/src/lib/storage/storageKeys';
import type { Journal } from '@/src/types/journal';

/** Returns the storage values, by key, from which the app loads `journal`. */
export function serializeJournal(journal: Partial<Journal>): Map<string, string> {
  const {
    checkIns = [],
    products = [],
    sessions = [],
    copingRuns = [],
    ...singleKeyData
  } = journal;
  const entries: [string, unknown][] = [
    ...Object.entries(singleKeyData),
    ...groupBy(checkIns, getCheckInKey),
    ...groupBy(products, getProductKey),
    ...groupBy(sessions, getSessionKey),
    ...groupBy(copingRuns, getCopingRunKey),
  ];
  return new Map(entries.map(([key, data]) => [key, encodeEnvelope(data)]));
}
