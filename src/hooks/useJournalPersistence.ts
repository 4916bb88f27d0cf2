import { useEffect } from 'react';

import { flushJournal, openJournal } from '@/src/stores/persistence/journalPersistence';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

/** Loads the journal, and retries failed writes whenever the app enters or leaves the foreground. */
export function useJournalPersistence(): void {
  const { storage } = useServices();
  useEffect(() => void openJournal(storage), [storage]);
  useAppStateChange(() => void flushJournal());
}
