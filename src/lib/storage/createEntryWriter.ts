import { encodeEnvelope } from './envelope';
import type { KeyValueStorage, StorageEntries } from './keyValueStorage';
import { getKeyPrefix } from './storageKeys';

export type EntrySource = {
  /** The prefix of every key of this source. */
  name: string;
  /** Sources earlier in the list; while one of them fails to write, this one is not written. */
  prerequisites?: string[];
  /** The `data` of a key must keep its identity until it changes. */
  getEntries(): StorageEntries;
};

export type EntryWriter = {
  /** Writes every change made so far. Resolves to true if storage then matches the sources. */
  flush(): Promise<boolean>;
  /** Makes the next flush rewrite each of `keys`, or remove it if no source has it. */
  invalidate(keys: readonly string[]): void;
};

const UNKNOWN_DATA = Symbol('unknown data');

/**
 * Keeps `storage` equal to the entries of `sources`, writing only the keys that differ from
 * `initialEntries` or from their last successful write. A failed key therefore stays different and
 * is retried by every later flush. Flushes run one at a time, and sources are written in order.
 */
export function createEntryWriter(
  storage: KeyValueStorage,
  sources: EntrySource[],
  initialEntries: StorageEntries,
): EntryWriter {
  const storedEntries = new Map(initialEntries);
  let lastFlush = Promise.resolve(true);
  let isFlushQueued = false;

  /** Stores `data`, or removes `key` if `data` is undefined. Returns false on failure. */
  async function writeEntry(key: string, data: unknown): Promise<boolean> {
    try {
      if (data === undefined) {
        await storage.removeItem(key);
        storedEntries.delete(key);
      } else {
        await storage.setItem(key, encodeEnvelope(data));
        storedEntries.set(key, data);
      }
      return true;
    } catch {
      // A rejected write may still have been applied, so the stored value is no longer known.
      storedEntries.set(key, UNKNOWN_DATA);
      return false;
    }
  }

  /** Takes a synchronous snapshot, so that changes made together are written in source order. */
  function collectChanges(): [key: string, data: unknown][] {
    const entries = new Map(sources.flatMap((source) => [...source.getEntries()]));
    const changes = [...entries].filter(([key, data]) => storedEntries.get(key) !== data);
    for (const key of storedEntries.keys()) if (!entries.has(key)) changes.push([key, undefined]);
    return changes.sort(([keyA], [keyB]) => getSourceIndex(keyA) - getSourceIndex(keyB));
  }

  function getSourceIndex(key: string): number {
    return sources.findIndex(({ name }) => name === getKeyPrefix(key));
  }

  async function writeChanges(): Promise<boolean> {
    isFlushQueued = false;
    const failedNames = new Set<string>();
    for (const [key, data] of collectChanges()) {
      const prerequisites = sources[getSourceIndex(key)]?.prerequisites ?? [];
      const isBlocked = prerequisites.some((name) => failedNames.has(name));
      if (isBlocked || !(await writeEntry(key, data))) failedNames.add(getKeyPrefix(key));
    }
    return failedNames.size === 0;
  }

  return {
    flush() {
      if (!isFlushQueued) {
        isFlushQueued = true;
        lastFlush = lastFlush.then(writeChanges);
      }
      return lastFlush;
    },
    invalidate(keys) {
      for (const key of keys) storedEntries.set(key, UNKNOWN_DATA);
    },
  };
}
