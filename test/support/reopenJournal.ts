import { closeJournal, openJournal } from '@/src/stores/persistence/journalPersistence';

/** Loads `storage` as a new process would. */
export async function reopenJournal(storage) {
  closeJournal();
  await openJournal(storage);
}
