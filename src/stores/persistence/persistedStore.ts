import type { EntrySource } from '@/src/lib/storage/createEntryWriter';
import type { StorageEntries } from '@/src/lib/storage/keyValueStorage';

/** A store whose `Data` is loaded from and written to the keys that start with its name. */
export interface PersistedStore<Data> extends EntrySource {
  /** A structural check only: validating every record would cost ten times the parse. */
  isValidEntry(key: string, data: unknown): boolean;
  /** Adopts this store's stored `entries`, and returns them as `getEntries` represents them. */
  hydrate(entries: StorageEntries): StorageEntries;
  getData(): Data;
  replaceData(data: Data): void;
  reset(): void;
  subscribe(listener: () => void): () => void;
}
