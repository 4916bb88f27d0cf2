import type { Quarantine } from '@/src/types/backup';

import { decodeEnvelope } from './envelope';
import type { KeyValueStorage, StorageEntries } from './keyValueStorage';
import { QUARANTINE_KEY_PREFIX } from './storageKeys';

export type ReadStatus = 'ready' | 'readFailed' | 'newerFormat';

export type ReadResult = {
  /** Any status but `ready` means that nothing may be written. */
  status: ReadStatus;
  /** Every value that could be read, whatever the status. */
  entries: StorageEntries;
  /** Keys whose values are corrupt. */
  corruptKeys: string[];
  /** The raw values that are corrupt or in a newer format. Only status `ready` stores them. */
  quarantine: Quarantine;
  /** Keys that exist and are absent from `entries`, or null if the keys could not be listed. */
  unreadableKeys: string[] | null;
};

/**
 * Reads every key outside the quarantine and, if all reads succeed, copies corrupt values into it.
 * A failed read is never retried: on iOS the retry would return null for data that still exists.
 * `isValidEntry` receives undefined as the `data` of a value without a valid envelope.
 */
export async function readEntries(
  storage: KeyValueStorage,
  isValidEntry: (key: string, data: unknown) => boolean,
): Promise<ReadResult> {
  const entries = new Map<string, unknown>();
  const corruptKeys: string[] = [];
  const quarantine: Quarantine = {};
  const allKeys = await storage.getAllKeys().catch(() => null);
  if (!allKeys) {
    return { status: 'readFailed', entries, corruptKeys, quarantine, unreadableKeys: null };
  }

  const keys = allKeys.filter((key) => !key.startsWith(QUARANTINE_KEY_PREFIX)).sort();
  const quarantineKeyPrefix = `${QUARANTINE_KEY_PREFIX}${new Date().toISOString()}/`;
  const failedKeys: string[] = [];
  const newerKeys: string[] = [];

  async function readEntry(key: string): Promise<void> {
    const value = await storage.getItem(key);
    if (value === null) return;
    const result = decodeEnvelope(value);
    const data = result.status === 'valid' ? result.data : undefined;
    if (result.status === 'newerFormat') newerKeys.push(key);
    else if (isValidEntry(key, data)) entries.set(key, data);
    else corruptKeys.push(key);
    if (!entries.has(key)) quarantine[quarantineKeyPrefix + key] = value;
  }

  async function resolveStatus(): Promise<ReadStatus> {
    if (newerKeys.length > 0) return 'newerFormat';
    if (failedKeys.length > 0) return 'readFailed';
    return (await storeValues(storage, quarantine)) ? 'ready' : 'readFailed';
  }

  await Promise.all(keys.map((key) => readEntry(key).catch(() => failedKeys.push(key))));
  const unreadableKeys = [...failedKeys, ...newerKeys, ...corruptKeys];
  return { status: await resolveStatus(), entries, corruptKeys, quarantine, unreadableKeys };
}

/** Returns true if every value was stored. */
async function storeValues(storage: KeyValueStorage, valueByKey: Quarantine): Promise<boolean> {
  const results = await Promise.allSettled(
    Object.entries(valueByKey).map(([key, value]) => storage.setItem(key, value)),
  );
  return results.every((result) => result.status === 'fulfilled');
}
