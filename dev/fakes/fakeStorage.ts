import type { KeyValueStorage } from '@/src/lib/storage/keyValueStorage';

import type { FakeOptions } from './fakeOptions';

/** Android stores a larger value and then fails every read of it. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export type FakeStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** Assign these to inject failures. `isWriteFailing` also applies to removals. */
  isReadFailing: (key: string) => boolean;
  isWriteFailing: (key: string) => boolean;
  /** Every successful `setItem`, in order. */
  writes: { key: string; value: string }[];
};

function isTooLargeToRead(value: string): boolean {
  if (value.length * 3 <= MAX_READABLE_BYTE_COUNT) return false;
  return new TextEncoder().encode(value).length > MAX_READABLE_BYTE_COUNT;
}

/** Options: `storage=read-error|write-error|corrupt|newer-format`. */
export function createFakeStorage(
  values = new Map<string, string>(),
  options: FakeOptions = {},
): FakeStorage {
  if (options.storage === 'corrupt') values.set('sessions/2020-01', '{"formatVersion":1,"da');
  if (options.storage === 'newer-format') values.set('breaks', '{"formatVersion":99,"data":[]}');
  if (options.storage === 'read-error') values.set('breaks', values.get('breaks') ?? '');

  function applyWrite(key: string, write: () => void): Promise<void> {
    if (storage.isWriteFailing(key)) return Promise.reject(new Error(`Write failed for ${key}`));
    write();
    return Promise.resolve();
  }

  const storage: FakeStorage = {
    values,
    writes: [],
    isReadFailing: (key) => options.storage === 'read-error' && key === 'breaks',
    isWriteFailing: () => options.storage === 'write-error',
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem(key) {
      const value = values.get(key) ?? null;
      return storage.isReadFailing(key) || isTooLargeToRead(value ?? '')
        ? Promise.reject(new Error(`Read failed for ${key}`))
        : Promise.resolve(value);
    },
    setItem: (key, value) =>
      applyWrite(key, () => {
        values.set(key, value);
        storage.writes.push({ key, value });
      }),
    removeItem: (key) => applyWrite(key, () => values.delete(key)),
  };
  return storage;
}
