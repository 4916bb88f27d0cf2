import { fireEvent, screen } from '@testing-library/react-native';

import { encryptBackup } from '@/src/lib/backup/backupEncryption';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { createBackupText, FAST_KDF_PARAMETERS, readBackupFixture } from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';
import { pressButtons } from '@/test/support/gestures';
import { nodeCipher } from '@/test/support/nodeCipher';
import { renderApp } from '@/test/support/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('@/test/support/expoCryptoMock').expoCryptoMock);

const journal = { checkIns: [createCheckIn()], sessions: [createSession()] };

async function pickFile(text: string | null) {
  const app = await renderApp({ path: '/backup/restore' });
  app.services.fileSharing.nextPickedText = text;
  await pressButtons(app.user, 'Choose backup file');
  return app;
}

async function submitPassword(user, password: string) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButtons(user, 'Open backup');
}

test('previews counts and dates before it changes anything', async () => {
  await pickFile(await createBackupText(journal));

  expect(screen.getByText('1 check-in')).toBeOnTheScreen();
  expect(screen.getByText('Covers Jan 10, 2027')).toBeOnTheScreen();
  expect(getJournal().checkIns).toEqual([]);
});

test('says in the preview that the phone already has everything', async () => {
  const { user, services } = await renderApp({ path: '/backup/restore', journal });
  services.fileSharing.nextPickedText = await createBackupText(journal);

  await pressButtons(user, 'Choose backup file');

  expect(screen.getByText('This phone already has everything in this backup.')).toBeOnTheScreen();
});

test('restores an encrypted file after a wrong password', async () => {
  const options = { password: 'quiet harbor', cipher: nodeCipher };
  const text = await encryptBackup(await createBackupText(journal), options, FAST_KDF_PARAMETERS);
  const { user, restartApp } = await pickFile(text);

  await submitPassword(user, 'loud harbor');
  expect(screen.getByText(/That password doesn’t match/)).toBeOnTheScreen();
  await submitPassword(user, 'quiet harbor');
  await pressButtons(user, 'Restore this backup');

  expect(screen.getByText('Your journal is restored')).toBeOnTheScreen();
  await restartApp();
  expect(getJournal()).toMatchObject(journal);
});

test.each([
  ['That backup is cut short or broken', () => readBackupFixture('plain').slice(0, 900)],
  ['That isn’t an Evenkeel backup', () => '{"entries":[]}'],
  ['That file is larger than 50 MB', () => ' '.repeat(50_000_001)],
  ['Bring your journal back', () => null],
])('shows "%s" and writes nothing', async (title, createText) => {
  const { services } = await pickFile(createText());

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(services.storage.writes).toEqual([]);
});

test('says when the restored data could not be written, and retries', async () => {
  const { user, services } = await pickFile(await createBackupText(journal));
  services.storage.isWriteFailing = () => true;
  await pressButtons(user, 'Restore this backup');
  expect(screen.getByText(/The restore isn’t fully saved/)).toBeOnTheScreen();

  services.storage.isWriteFailing = () => false;
  await pressButtons(user, 'OK', 'Restore this backup');

  expect(screen.getByText('Your journal is restored')).toBeOnTheScreen();
  expect(services.storage.values.has('sessions/2027-01')).toBe(true);
});

test('continues onboarding at step 2 on a fresh install, with the preferences restored', async () => {
  const { user, services } = await renderApp({ settings: { onboarded: false } });
  services.fileSharing.nextPickedText = readBackupFixture('plain');
  await pressButtons(user, 'Restore from a backup');
  await pressButtons(user, 'Choose backup file');
  await pressButtons(user, 'Restore this backup');
  await pressButtons(user, 'Continue setup');

  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
  expect(getJournal().settings).toMatchObject({
    theme: 'dark',
    onboarded: false,
    appLockEnabled: false,
  });
});
