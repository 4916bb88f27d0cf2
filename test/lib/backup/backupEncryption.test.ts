import * as fc from 'fast-check';

import { generateJournal } from '@/dev/scenarios/generateJournal';
import { decryptBackup, encryptBackup } from '@/src/lib/backup/backupEncryption';
import { parseBackup } from '@/src/lib/backup/parseBackup';
import { MAX_BACKUP_BYTE_COUNT } from '@/src/types/backup';
import {
  createBackup,
  createBackupText,
  FAST_KDF_PARAMETERS,
  parseEncryptedBackup,
} from '@/test/support/backups';
import { createSession, TODAY } from '@/test/support/factories';
import { createMutatedJsonArbitrary } from '@/test/support/mutatedJsonArbitrary';
import { nodeCipher } from '@/test/support/nodeCipher';

const journal = { sessions: [createSession({ notes: 'A private note' })] };
const options = { password: 'caf\u00e9 at noon', cipher: nodeCipher };

async function createEncryptedText(records = journal) {
  return encryptBackup(await createBackupText(records), options, FAST_KDF_PARAMETERS);
}

test('leaves only the header and the KDF parameters readable', async () => {
  const text = await createEncryptedText();

  const file = JSON.parse(text);
  expect(Object.keys(file)).toEqual(['format', 'formatVersion', 'encryption', 'ciphertext']);
  expect(Buffer.from(file.ciphertext, 'base64').includes('A private note')).toBe(false);
});

test('uses a new salt for each file', async () => {
  const first = await parseEncryptedBackup(await createEncryptedText());
  const second = await parseEncryptedBackup(await createEncryptedText());

  expect(first.encryption.salt).not.toBe(second.encryption.salt);
});

test.each([
  ['as typed', 'caf\u00e9 at noon'],
  ['with a combining accent', 'cafe\u0301 at noon'],
  ['with spaces around it', ' caf\u00e9 at noon '],
])('decrypts with the password %s', async (_name, password) => {
  const encryptedBackup = await parseEncryptedBackup(await createEncryptedText());

  const result = await decryptBackup(encryptedBackup, { ...options, password });

  expect(result).toEqual({ status: 'valid', backup: createBackup(journal) });
});

test('reports wrongPassword for another password', async () => {
  const encryptedBackup = await parseEncryptedBackup(await createEncryptedText());

  const result = await decryptBackup(encryptedBackup, {
    ...options,
    password: 'Caf\u00e9 at noon',
  });

  expect(result).toEqual({ status: 'failed', error: 'wrongPassword' });
});

test('reports invalidContent for the correct password and a corrupt ciphertext', async () => {
  const { encryption, ciphertext } = await parseEncryptedBackup(await createEncryptedText());

  const result = await decryptBackup({ encryption, ciphertext: ciphertext.slice(4) }, options);

  expect(result).toEqual({ status: 'failed', error: 'invalidContent' });
});

test.each([{ memoryKib: 4_000_000 }, { iterationCount: 1000 }, { parallelism: 64 }])(
  'rejects %j before asking for a password',
  async (parameters) => {
    const file = JSON.parse(await createEncryptedText());
    Object.assign(file.encryption, parameters);

    expect(await parseBackup(JSON.stringify(file))).toEqual({
      status: 'failed',
      error: 'excessiveKdf',
    });
  },
);

test('a mutated encrypted backup is rejected or decrypts to the original', async () => {
  await fc.assert(
    fc.asyncProperty(createMutatedJsonArbitrary(await createEncryptedText()), async (text) => {
      const parsed = await parseBackup(text);
      const result =
        parsed.status === 'encrypted'
          ? await decryptBackup(parsed.encryptedBackup, options)
          : parsed;

      expect([
        { status: 'failed', error: expect.any(String) },
        { status: 'valid', backup: createBackup(journal) },
      ]).toContainEqual(result);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('reports each percent of progress once', async () => {
  const onProgress = jest.fn();

  await encryptBackup('{}', { ...options, onProgress }, { ...FAST_KDF_PARAMETERS, memoryKib: 512 });

  expect(onProgress.mock.calls.flat()).toEqual(
    Array.from({ length: 101 }, (_, index) => index / 100),
  );
});

test('yields to a timer during key derivation, and stops when that timer aborts it', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn();
  setTimeout(() => controller.abort(), 0);

  const encryption = encryptBackup('{}', { ...options, onProgress, signal: controller.signal });

  await expect(encryption).rejects.toThrow('aborted');
  expect(onProgress).not.toHaveBeenCalledWith(1);
});

test('restores an encrypted ten-year journal', async () => {
  const { sessions, checkIns } = generateJournal({
    today: TODAY,
    dayCount: 3650,
    sessionCount: 20_000,
    checkInRate: 1,
    seed: 7,
  });
  const text = await createEncryptedText({ sessions, checkIns });

  const result = await decryptBackup(await parseEncryptedBackup(text), options);

  expect(text.length).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
  expect(result.backup.journal.checkIns).toHaveLength(3650);
  expect(result.backup.journal.sessions).toEqual(sessions);
});
