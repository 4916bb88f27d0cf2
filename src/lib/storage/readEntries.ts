import { decodeEnvelope } from './envelope';
import type { KeyValueStorage, StorageEntries } from './keyValueStorage';
import { QUARANTINE_KEY_PREFIX } from './storageKeys';

export type ReadStatus = 'ready' | 'readFailed' | 'newerFormat';

export type ReadResult = {
  /** Any status but `ready` means that nothing may be written. */
  status: ReadStatus;
  /** Every value that could be read, whatever the status. */
  entries: StorageEntries;
  /** Keys whose values are corrupt. With status `ready`, each has a copy in quarantine. */
  corruptKeys: string[];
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
  const allKeys = await storage.getAllKeys().catch(() => null);
  if (!allKeys) return { status: 'readFailed', entries, corruptKeys: [], unreadableKeys: null };

  const keys = allKeys.filter((key) => !key.startsWith(QUARANTINE_KEY_PREFIX)).sort();
  const corruptValueByKey = new Map<string, string>();
  const failedKeys: string[] = [];
  const newerKeys: string[] = [];

  async function readEntry(key: string): Promise<void> {
    const value = await storage.getItem(key);
    if (value === null) return;
    const result = decodeEnvelope(value);
    const data = result.status === 'valid' ? result.data : undefined;
    if (result.status === 'newerFormat') newerKeys.push(key);
    else if (isValidEntry(key, data)) entries.set(key, data);
    else corruptValueByKey.set(key, value);
  }

  async function resolveStatus(): Promise<ReadStatus> {
    if (newerKeys.length > 0) return 'newerFormat';
    if (failedKeys.length > 0) return 'readFailed';
    return (await copyToQuarantine(storage, corruptValueByKey)) ? 'ready' : 'readFailed';
  }

  await Promise.all(keys.map((key) => readEntry(key).catch(() => failedKeys.push(key))));
  const corruptKeys = [...corruptValueByKey.keys()];
  const unreadableKeys = [...failedKeys, ...newerKeys, ...corruptKeys];
  return { status: await resolveStatus(), entries, corruptKeys, unreadableKeys };
}

/** Returns true if every value was copied. */
async function copyToQuarantine(
  storage: KeyValueStorage,
  valueByKey: Map<string, string>,
): Promise<boolean> {
  const timestamp = new Date().toISOString();
  const results = await Promise.allSettled(
    [...valueByKey].map(([key, value]) =>
      storage.setItem(`${QUARANTINE_KEY_PREFIX}${timestamp}/${key}`, value),
    ),
  );
  return results.every((result) => result.status === 'fulfilled');
}
