import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { closeJournal, openJournal } from '@/src/stores/persistence/journalPersistence';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { journalSchema } from '@/src/types/journal';
import snapshotV1 from '@/test/fixtures/storage-v1.json';

// The fixture is what version 1 stored on users' phones. Never regenerate it: add a migration.

beforeEach(() => openJournal(createFakeStorage(new Map(Object.entries(snapshotV1)))));
afterEach(closeJournal);

test.each(Object.entries(snapshotV1))('loads the version 1 value of %s', (key, value) => {
  const [storeName] = key.split('/');
  const { data } = JSON.parse(value);

  expect(getJournal()[storeName]).toEqual(
    Array.isArray(data)
      ? expect.arrayContaining(data.map((record) => expect.objectContaining(record)))
      : expect.objectContaining(data),
  );
});

test('a version 1 journal satisfies the current schema', () => {
  expect(journalSchema.safeParse(getJournal()).error).toBeUndefined();
});
