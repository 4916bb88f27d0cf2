/** The subset of AsyncStorage that the journal uses. Every method rejects on an I/O error. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The `data` of stored values, by storage key. */
export type StorageEntries = ReadonlyMap<string, unknown>;
