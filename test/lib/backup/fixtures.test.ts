import { decryptBackup } from '@/src/lib/backup/backupEncryption';
import {
  FIXTURE_PASSWORD,
  parseEncryptedBackup,
  parseValidBackup,
  readBackupFixture,
} from '@/test/support/backups';
import { nodeCipher } from '@/test/support/nodeCipher';

// Users keep files like these for years. Never regenerate a fixture: migrate it in `parseBackup`.

const { createdAt, journal, quarantine } = JSON.parse(readBackupFixture('plain'));

test('opens a plain version 1 backup with every value intact', async () => {
  const backup = await parseValidBackup(readBackupFixture('plain'));

  expect(backup).toMatchObject({ createdAt, journal, quarantine });
});

test('opens an encrypted version 1 backup with every value intact', async () => {
  const encryptedBackup = await parseEncryptedBackup(readBackupFixture('encrypted'));

  const result = await decryptBackup(encryptedBackup, {
    password: FIXTURE_PASSWORD,
    cipher: nodeCipher,
  });

  expect(result).toMatchObject({ status: 'valid', backup: { createdAt, journal, quarantine } });
});

test.each([
  'triggers',
  'checkIns',
  'products',
  'sessions',
  'sessionDrafts',
  'copingRuns',
  'breaks',
])('the version 1 fixture has %s', (storeName) => {
  expect(journal[storeName].length).toBeGreaterThan(1);
});
