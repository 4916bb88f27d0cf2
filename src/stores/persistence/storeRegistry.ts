import { breakStore } from '@/src/stores/breakStore';
import { checkInStore } from '@/src/stores/checkInStore';
import { copingRunStore } from '@/src/stores/copingRunStore';
import { emergencyCardStore } from '@/src/stores/emergencyCardStore';
import { productStore } from '@/src/stores/productStore';
import { reportStore } from '@/src/stores/reportStore';
import { sessionDraftStore } from '@/src/stores/sessionDraftStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { settingsStore } from '@/src/stores/settingsStore';
import { triggerStore } from '@/src/stores/triggerStore';
import type { Journal, StoreName } from '@/src/types/journal';

import type { PersistedStore } from './persistedStore';

/** In write order. Writes are not atomic, so a record comes after the records it refers to. */
const STORE_BY_NAME: { [Name in StoreName]: PersistedStore<Journal[Name]> } = {
  settings: settingsStore,
  triggers: triggerStore,
  checkIns: checkInStore,
  products: productStore,
  sessions: sessionStore,
  sessionDrafts: sessionDraftStore,
  copingRuns: copingRunStore,
  breaks: breakStore,
  emergencyCard: emergencyCardStore,
  report: reportStore,
};

export const PERSISTED_STORES: PersistedStore<unknown>[] = Object.values(STORE_BY_NAME);

export function getJournal(): Journal {
  return Object.fromEntries(
    PERSISTED_STORES.map((store) => [store.name, store.getData()]),
  ) as Journal;
}

/** Replaces the data of every store in one synchronous step. */
export function replaceJournal(journal: Journal): void {
  for (const store of PERSISTED_STORES) store.replaceData(journal[store.name as StoreName]);
}
