import * as fc from 'fast-check';

import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { serializeJournal } from '@/dev/scenarios/serializeJournal';
import { decryptBackup, encryptBackup } from '@/src/lib/backup/backupEncryption';
import { parseBackup } from '@/src/lib/backup/parseBackup';
import { serializeBackup } from '@/src/lib/backup/serializeBackup';
import { cipher } from '@/src/services/cipher';
import { collectBackup, restoreBackup } from '@/src/stores/journalBackup';
import { eraseJournal } from '@/src/stores/persistence/journalPersistence';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { journalSchema } from '@/src/types/journal';
import {
  createBackup,
  FAST_KDF_PARAMETERS,
  parseEncryptedBackup,
  parseValidBackup,
  readBackupFixture,
} from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';
import { journalArbitrary } from '@/test/support/journalArbitrary';
import { createMutatedJsonArbitrary } from '@/test/support/mutatedJsonArbitrary';
import { reopenJournal } from '@/test/support/reopenJournal';

jest.mock('expo-crypto', () => jest.requireActual('@/test/support/expoCryptoMock').expoCryptoMock);

const QUARANTINE_KEY = 'quarantine/2026-05-01T00:00:00.000Z/sessions/2026-04';

async function openStorage(journal = {}, options = {}) {
  const storage = createFakeStorage(serializeJournal(journal), options);
  await reopenJournal(storage);
  return storage;
}

async function exportText(storage) {
  return (await serializeBackup(await collectBackup(storage))).text;
}

async function copyThroughEncryption(text: string) {
  const options = { password: 'correct horse', cipher };
  const encryptedText = await encryptBackup(text, options, FAST_KDF_PARAMETERS);
  return (await decryptBackup(await parseEncryptedBackup(encryptedText), options)).backup;
}

test.each([
  ['plain', parseValidBackup],
  ['encrypted', copyThroughEncryption],
])('a %s export, delete-all and restore give the same journal', async (_name, readBackup) => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, async (journal) => {
      const storage = await openStorage(journal);
      const expectedJournal = getJournal();

      const text = await exportText(storage);
      await eraseJournal();
      expect(storage.values.size).toBe(0);
      await restoreBackup(storage, await readBackup(text));
      await reopenJournal(storage);

      expect(getJournal()).toEqual(expectedJournal);
    }),
    { seed: 12, numRuns: 100 },
  );
});

test('a mutated backup is rejected or restored completely', async () => {
  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(createMutatedJsonArbitrary(readBackupFixture('plain')), async (text) => {
      const result = await parseBackup(text);
      statuses.add(result.status);
      if (result.status !== 'valid') return;

      const storage = await openStorage();
      expect(await restoreBackup(storage, result.backup)).toBe(true);
      await reopenJournal(storage);

      const journal = journalSchema.parse(getJournal());
      for (const [storeName, records] of Object.entries(JSON.parse(text).journal)) {
        if (Array.isArray(records)) expect(journal[storeName]).toHaveLength(records.length);
      }
    }),
    { seed: 7, numRuns: 1500 },
  );
  expect(statuses).toEqual(new Set(['valid', 'failed']));
});

test('a restore writes only the months that gain a record', async () => {
  const sessions = [createSession({ startedAt: '2026-11-05T08:00:00-08:00' }), createSession()];
  const storage = await openStorage({ sessions, checkIns: [createCheckIn()] });
  const backup = await parseValidBackup(await exportText(storage));
  backup.journal.sessions.push(createSession());

  await restoreBackup(storage, backup);

  expect(storage.writes.map(({ key }) => key)).toEqual(['sessions/2027-01']);
});

test('a second restore writes nothing', async () => {
  const storage = await openStorage();
  await restoreBackup(storage, await parseValidBackup(readBackupFixture('plain')));
  storage.writes.length = 0;

  await restoreBackup(storage, await parseValidBackup(readBackupFixture('plain')));

  expect(storage.writes).toEqual([]);
});

test('a quarantined value survives export, delete-all and restore', async () => {
  const storage = await openStorage();
  storage.values.set(QUARANTINE_KEY, '{"formatVersion":1,"da');
  const text = await exportText(storage);
  await eraseJournal();

  await restoreBackup(storage, await parseValidBackup(text));

  expect(storage.values.get(QUARANTINE_KEY)).toBe('{"formatVersion":1,"da');
});

test('a backup is partial if a quarantined value cannot be read', async () => {
  const storage = await openStorage();
  storage.values.set(QUARANTINE_KEY, 'x');
  storage.isReadFailing = () => true;

  expect((await collectBackup(storage)).isPartial).toBe(true);
});

test.each([
  ['a corrupt value', '{"formatVersion":1,"data":[{"id":"a","notes":"Cut o'],
  ['a value in a newer format', '{"formatVersion":2,"data":[]}'],
])('%s survives a failed load, export, delete-all and restore', async (_name, value) => {
  const storage = await openStorage();
  storage.values.set('sessions/2026-04', value);
  storage.values.set('checkIns/2026-04', '{"formatVersion":3}');
  await reopenJournal(storage);

  const text = await exportText(storage);
  await eraseJournal();
  await restoreBackup(storage, await parseValidBackup(text));

  expect([...storage.values]).toContainEqual([
    expect.stringMatching(/^quarantine\/.+\/sessions\/2026-04$/),
    value,
  ]);
});

test('a backup after a failed load reads no journal key again', async () => {
  const storage = await openStorage({ sessions: [createSession()] }, { storage: 'read-error' });
  const getItem = jest.spyOn(storage, 'getItem');

  await collectBackup(storage);

  expect(getItem).not.toHaveBeenCalled();
});

test.each(['sessions/2027-01', QUARANTINE_KEY])(
  'a restore resolves to false if %s cannot be written',
  async (failingKey) => {
    const storage = await openStorage();
    storage.isWriteFailing = (key) => key === failingKey;
    const quarantine = { [QUARANTINE_KEY]: 'x' };

    const backup = createBackup({ sessions: [createSession()] }, { quarantine });

    expect(await restoreBackup(storage, backup)).toBe(false);
  },
);

test.each(['sessions/2027-01', 'products/2027-01'])(
  'a restore changes nothing if a record in %s has no storage key',
  async (key) => {
    const values = new Map([[key, '{"formatVersion":1,"data":[{"id":"a"}]}']]);
    const storage = createFakeStorage(values);
    await reopenJournal(storage);

    const restore = restoreBackup(storage, createBackup({ checkIns: [createCheckIn()] }));

    await expect(restore).rejects.toThrow();
    expect(getJournal().checkIns).toEqual([]);
  },
);
