import { flushJournal } from './persistence/journalPersistence';
import { showToast } from './toastStore';

/** Shows `message` once every pending change is stored, and not at all if a write fails. */
export function showSavedToast(message: string): void {
  void flushJournal().then((isStored) => isStored && showToast(message));
}
