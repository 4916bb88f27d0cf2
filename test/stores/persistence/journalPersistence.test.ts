import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { createScenarioJournal } from '@/dev/scenarios/createScenarioValues';
import { serializeJournal } from '@/dev/scenarios/serializeJournal';
import { createEmptyForm } from '@/src/lib/sessions/sessionForm';
import { copingRunStore } from '@/src/stores/copingRunStore';
import {
  closeJournal,
  eraseJournal,
  flushJournal,
  openJournal,
} from '@/src/stores/persistence/journalPersistence';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { sessionDraftStore } from '@/src/stores/sessionDraftStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { updateSettings } from '@/src/stores/settingsStore';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';
import { EMPTY_JOURNAL } from '@/src/types/journal';
import { DEFAULT_SETTINGS } from '@/src/types/settings';
import { createCopingRun, createSession, NOW, TODAY } from '@/test/support/factories';
import { reopenJournal } from '@/test/support/reopenJournal';

const DECEMBER_SESSION = createSession({ startedAt: '2026-12-05T20:00:00-08:00' });
const JANUARY_SESSION = createSession({ startedAt: '2027-01-05T20:00:00-08:00' });
const DRAFT = { id: 'new', createdAt: NOW, updatedAt: NOW, form: createEmptyForm(NOW) };

function createStorage(journal = {}) {
  return createFakeStorage(
    serializeJournal({
      settings: { ...DEFAULT_SETTINGS, onboarded: true },
      sessions: [DECEMBER_SESSION, JANUARY_SESSION],
      ...journal,
    }),
  );
}

const getStatus = () => useStorageStatusStore.getState();

afterEach(closeJournal);

describe('loading', () => {
  test('writes nothing', async () => {
    const storage = createStorage();

    await openJournal(storage);

    expect(storage.writes).toEqual([]);
  });

  test('reads 20,000 sessions from a storage that rejects values above 2 MB', async () => {
    const storage = createFakeStorage(serializeJournal(createScenarioJournal('large', TODAY)));

    await openJournal(storage);

    expect(getJournal().sessions).toHaveLength(20_000);
  });

  test('does not quarantine a key that belongs to no store', async () => {
    const storage = createStorage();
    storage.values.set('libraryCache', 'not JSON');

    await openJournal(storage);

    expect(storage.values.get('libraryCache')).toBe('not JSON');
  });

  test('keeps a coping run that was logged before the load finished', async () => {
    const storage = createStorage({ copingRuns: [createCopingRun({ id: 'stored' })] });

    const opening = openJournal(storage);
    copingRunStore.saveRecord(createCopingRun({ id: 'early' }));
    await opening;
    await reopenJournal(storage);

    expect(getJournal().copingRuns.map(({ id }) => id)).toEqual(['stored', 'early']);
  });
});

describe('a failed load', () => {
  test.each([
    ['a rejected read', (storage) => (storage.isReadFailing = (key) => key.endsWith('2027-01'))],
    ['a rejected key listing', (storage) => (storage.getAllKeys = () => Promise.reject(Error()))],
    ['a newer format', (storage) => storage.values.set('breaks', '{"formatVersion":2,"data":[]}')],
  ])('overwrites nothing after %s', async (_cause, arrangeFailure) => {
    const storage = createStorage();
    arrangeFailure(storage);
    const expectedValues = new Map(storage.values);
    await openJournal(storage);

    sessionStore.saveRecord(createSession());
    updateSettings({ theme: 'dark' });
    await flushJournal();

    expect(storage.values).toEqual(expectedValues);
  });

  test('is not retried when the app remounts', async () => {
    const storage = createStorage();
    storage.isReadFailing = () => true;
    await openJournal(storage);
    storage.isReadFailing = () => false;

    await openJournal(storage);

    expect(getStatus().loadStatus).toBe('readFailed');
  });

  test('keeps what could be read in memory, for a backup', async () => {
    const storage = createStorage();
    storage.isReadFailing = (key) => key === 'sessions/2027-01';

    await openJournal(storage);

    expect(getJournal().sessions).toEqual([DECEMBER_SESSION]);
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":[{"id"'],
  ['no envelope', '[]'],
  ['null', 'null'],
  ['an object in place of records', '{"formatVersion":1,"data":{}}'],
  ['a null record', '{"formatVersion":1,"data":[null]}'],
])('a month that holds %s', (_description, corruptValue) => {
  let storage;
  beforeEach(() => {
    storage = createStorage();
    storage.values.set('sessions/2027-01', corruptValue);
  });

  test('does not stop the other months from loading', async () => {
    await openJournal(storage);

    expect(getJournal().sessions).toEqual([DECEMBER_SESSION]);
  });

  test('is moved to quarantine', async () => {
    await openJournal(storage);

    expect([...storage.values].filter(([key]) => key.endsWith('2027-01'))).toEqual([
      [expect.stringMatching(/^quarantine\/[^/]+\/sessions\/2027-01$/), corruptValue],
    ]);
  });

  test('fails the load if it cannot be copied', async () => {
    storage.isWriteFailing = () => true;

    await openJournal(storage);

    expect(getStatus().loadStatus).toBe('readFailed');
  });
});

test('corrupt settings leave the journal locked on later launches too', async () => {
  const storage = createStorage();
  storage.values.set('settings', '{');
  await openJournal(storage);

  await reopenJournal(storage);

  expect(getJournal().settings).toMatchObject({ onboarded: true, appLockEnabled: true });
});

describe('writing', () => {
  test('a save writes only the month of its record', async () => {
    const storage = createStorage();
    await openJournal(storage);

    sessionStore.saveRecord({ ...DECEMBER_SESSION, helped: 0 });
    await flushJournal();

    expect(storage.writes.map(({ key }) => key)).toEqual(['sessions/2026-12']);
  });

  test('removing the last record of a month removes its key', async () => {
    const storage = createStorage();
    await openJournal(storage);

    sessionStore.removeRecord(DECEMBER_SESSION);
    await flushJournal();

    expect(storage.values.has('sessions/2026-12')).toBe(false);
  });

  test('a failed write is retried on the next change to any store', async () => {
    const storage = createStorage();
    await openJournal(storage);
    storage.isWriteFailing = () => true;
    sessionStore.saveRecord(createSession());
    await flushJournal();
    storage.isWriteFailing = () => false;

    updateSettings({ theme: 'dark' });
    await flushJournal();
    await reopenJournal(storage);

    expect(getJournal().sessions).toHaveLength(3);
  });

  test('a value above 1 MB is a failed write', async () => {
    await openJournal(createStorage());

    sessionStore.saveRecord(createSession({ notes: '€'.repeat(340_000) }));
    await flushJournal();

    expect(getStatus().hasWriteFailure).toBe(true);
  });

  test('a draft stays stored while its session cannot be written', async () => {
    const storage = createStorage({ sessionDrafts: [DRAFT] });
    await openJournal(storage);
    storage.isWriteFailing = (key) => key.startsWith('sessions/');

    sessionDraftStore.removeRecord(DRAFT);
    sessionStore.saveRecord(createSession());
    await flushJournal();
    await reopenJournal(storage);

    expect(getJournal().sessionDrafts).toEqual([DRAFT]);
  });
});

describe('erasing', () => {
  test('removes every key, also one that belongs to no store', async () => {
    const storage = createStorage();
    storage.values.set('quarantine/2027-01-01T00:00:00.000Z/breaks', '{');
    await openJournal(storage);

    await eraseJournal();

    expect(storage.values.size).toBe(0);
  });

  test('empties every store', async () => {
    await openJournal(createStorage());

    await eraseJournal();

    expect(getJournal()).toEqual(EMPTY_JOURNAL);
  });

  test('keeps the settings, and so the lock, while other data remains', async () => {
    const storage = createStorage();
    await openJournal(storage);
    storage.isWriteFailing = (key) => key === 'sessions/2027-01';

    await eraseJournal();

    expect([...storage.values.keys()].sort()).toEqual(['sessions/2027-01', 'settings']);
  });

  test('allows writes again after a failed load', async () => {
    const storage = createStorage();
    storage.isReadFailing = () => true;
    await openJournal(storage);

    await eraseJournal();
    sessionStore.saveRecord(JANUARY_SESSION);
    await flushJournal();

    expect([...storage.values.keys()]).toEqual(['sessions/2027-01']);
  });
});
