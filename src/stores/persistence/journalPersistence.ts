import { groupBy } from '@/src/lib/collections/groupBy';
import { createEntryWriter, type EntryWriter } from '@/src/lib/storage/createEntryWriter';
import type { KeyValueStorage, StorageEntries } from '@/src/lib/storage/keyValueStorage';
import { readEntries } from '@/src/lib/storage/readEntries';
import { getKeyPrefix } from '@/src/lib/storage/storageKeys';
import { settingsStore, updateSettings } from '@/src/stores/settingsStore';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';
import { showToast } from '@/src/stores/toastStore';

import { PERSISTED_STORES } from './storeRegistry';

type Connection = {
  storage: KeyValueStorage;
  /** Null until every key has been read. Without a writer, nothing can overwrite stored data. */
  writer: EntryWriter | null;
};

let connection: Connection | null = null;

for (const store of PERSISTED_STORES) store.subscribe(() => void flushJournal());

/**
 * Loads every store from `storage`, then writes through on every change. A repeated call does
 * nothing: Android can remount the app within one process, and a failed read must not be retried.
 */
export async function openJournal(storage: KeyValueStorage): Promise<void> {
  if (connection) return;
  const openedConnection: Connection = { storage, writer: null };
  connection = openedConnection;

  const readResult = await readEntries(storage, isValidEntry);
  if (connection !== openedConnection) return;

  const { status, entries, corruptKeys, quarantine, unreadableKeys } = readResult;
  const storedEntries = hydrateStores(entries);
  // Unreadable settings may have had the lock on, and they belonged to an onboarded user.
  if (unreadableKeys?.includes(settingsStore.name) ?? true) {
    updateSettings({ onboarded: true, appLockEnabled: true });
  }
  if (status === 'ready') {
    openedConnection.writer = createEntryWriter(storage, PERSISTED_STORES, storedEntries);
    openedConnection.writer.invalidate(corruptKeys);
  }
  useStorageStatusStore.setState({
    loadStatus: status,
    quarantinedKeys: status === 'ready' ? corruptKeys : [],
    unstoredQuarantine: status === 'ready' ? {} : quarantine,
  });
  await flushJournal();
}

/** Disconnects from storage and empties every store, as the end of the process would. */
export function closeJournal(): void {
  connection = null;
  for (const store of PERSISTED_STORES) store.reset();
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
}

/** Writes pending changes and retries failed ones. Resolves to true if everything is stored. */
export async function flushJournal(): Promise<boolean> {
  const writer = connection?.writer;
  if (!writer) return false;

  const isStored = await writer.flush();
  const { hasWriteFailure } = useStorageStatusStore.getState();
  if (connection?.writer === writer && hasWriteFailure === isStored) {
    useStorageStatusStore.setState({ hasWriteFailure: !isStored });
    if (!isStored) showToast('That didn’t save to your phone. Evenkeel will keep trying.');
  }
  return isStored;
}

/**
 * Removes every storage key and empties every store, also after a failed load. Resolves to false
 * if a key remains. The settings go last, so that the app lock outlives the data that it protects.
 */
export async function eraseJournal(): Promise<boolean> {
  const activeConnection = connection;
  if (!activeConnection) return false;

  await flushJournal();
  const keys = await activeConnection.storage.getAllKeys().catch(() => null);
  if (!keys) return false;

  // After a failed load the settings in memory count as stored, so the first flush leaves them be.
  const writer =
    activeConnection.writer ??
    createEntryWriter(activeConnection.storage, PERSISTED_STORES, settingsStore.getEntries());

  for (const store of PERSISTED_STORES) if (store !== settingsStore) store.reset();
  writer.invalidate(keys.filter((key) => key !== settingsStore.name));
  if (!(await writer.flush())) return false;

  settingsStore.reset();
  writer.invalidate([settingsStore.name]);
  if (!(await writer.flush())) return false;

  activeConnection.writer = writer;
  useStorageStatusStore.setState({
    ...useStorageStatusStore.getInitialState(),
    loadStatus: 'ready',
  });
  return true;
}

/** A key that belongs to no store is valid: it is neither loaded nor quarantined. */
function isValidEntry(key: string, data: unknown): boolean {
  const store = PERSISTED_STORES.find(({ name }) => name === getKeyPrefix(key));
  return store?.isValidEntry(key, data) ?? true;
}

function hydrateStores(entries: StorageEntries): StorageEntries {
  const entriesByStoreName = groupBy([...entries], ([key]) => getKeyPrefix(key));
  return new Map(
    PERSISTED_STORES.flatMap((store) => [
      ...store.hydrate(new Map(entriesByStoreName.get(store.name))),
    ]),
  );
}
