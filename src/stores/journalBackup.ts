import { mergeJournal } from '@/src/lib/backup/mergeJournal';
import { readQuarantine, writeQuarantine } from '@/src/lib/backup/quarantineStorage';
import { toTimestamp } from '@/src/lib/dates/localDate';
import type { KeyValueStorage } from '@/src/lib/storage/keyValueStorage';
import {
  getCheckInKey,
  getCopingRunKey,
  getProductKey,
  getSessionKey,
} from '@/src/lib/storage/storageKeys';
import type { Backup } from '@/src/types/backup';
import type { Journal } from '@/src/types/journal';

import { flushJournal } from './persistence/journalPersistence';
import { getJournal, replaceJournal } from './persistence/storeRegistry';
import { useStorageStatusStore } from './storageStatusStore';

/** Takes the journal from memory, so it includes unwritten changes and works after a failed load. */
export async function collectBackup(storage: KeyValueStorage): Promise<Backup> {
  const { quarantine, isComplete } = await readQuarantine(storage);
  const { loadStatus, unstoredQuarantine } = useStorageStatusStore.getState();
  return {
    createdAt: toTimestamp(new Date()),
    isPartial: !isComplete || loadStatus !== 'ready',
    journal: getJournal(),
    quarantine: { ...quarantine, ...unstoredQuarantine },
  };
}

/**
 * Merges `backup` into the stores in one step, or rejects and changes nothing. Resolves to false if
 * part of the result is not in storage yet.
 */
export async function restoreBackup(storage: KeyValueStorage, backup: Backup): Promise<boolean> {
  const journal = mergeJournal(getJournal(), backup.journal);
  assertStorageKeys(journal);
  replaceJournal(journal);

  const isJournalStored = await flushJournal();
  const isQuarantineStored = await writeQuarantine(storage, backup.quarantine);
  return isJournalStored && isQuarantineStored;
}

/** Throws for a local record that has no storage key, which would stop `replaceJournal` midway. */
function assertStorageKeys({ checkIns, products, sessions, copingRuns }: Journal): void {
  checkIns.forEach(getCheckInKey);
  products.forEach(getProductKey);
  sessions.forEach(getSessionKey);
  copingRuns.forEach(getCopingRunKey);
}
