import type { KeyValueStorage } from '@/src/lib/storage/keyValueStorage';
import { QUARANTINE_KEY_PREFIX } from '@/src/lib/storage/storageKeys';
import type { Quarantine } from '@/src/types/backup';

/**
 * Returns the quarantined values that can be read. It never rejects and reads no journal key, so
 * it is safe after a failed load.
 */
export async function readQuarantine(
  storage: KeyValueStorage,
): Promise<{ quarantine: Quarantine; isComplete: boolean }> {
  const allKeys = await storage.getAllKeys().catch(() => null);
  const quarantine: Quarantine = {};
  let isComplete = allKeys !== null;

  for (const key of allKeys ?? []) {
    if (!key.startsWith(QUARANTINE_KEY_PREFIX)) continue;
    const value = await storage.getItem(key).catch(() => null);
    if (value === null) isComplete = false;
    else quarantine[key] = value;
  }
  return { quarantine, isComplete };
}

/** Stores the values of `quarantine` that `storage` lacks. Resolves to false on an I/O error. */
export async function writeQuarantine(
  storage: KeyValueStorage,
  quarantine: Quarantine,
): Promise<boolean> {
  try {
    const storedKeys = new Set(await storage.getAllKeys());
    for (const [key, value] of Object.entries(quarantine)) {
      if (!storedKeys.has(key)) await storage.setItem(key, value);
    }
    return true;
  } catch {
    return false;
  }
}
