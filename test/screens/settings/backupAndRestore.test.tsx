import { act, fireEvent, screen } from '@testing-library/react-native';

import { encryptBackup } from '@/src/lib/backup/backupEncryption';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/hooks/useDoubleTapGuard';
import { hideCrisisFallback, showCrisisFallback } from '@/src/stores/crisisFallbackStore';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { closePlayer, openPlayer, BREATHING_TOOL_ID } from '@/src/stores/playerStore';
import {
  createBackupText,
  FAST_KDF_PARAMETERS,
  parseEncryptedBackup,
  parseValidBackup,
  readBackupFixture,
} from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';
import { nodeCipher } from '@/test/support/nodeCipher';
import { getButton } from '@/test/support/queries';
import { advanceTime, renderApp, suspendAppUntil } from '@/test/support/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('@/test/support/expoCryptoMock').expoCryptoMock);

const journal = { checkIns: [createCheckIn()], sessions: [createSession()] };

async function pressAndSettle(user, name: string | RegExp) {
  await user.press(getButton(name));
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

describe('backup', () => {
  async function renderBackupScreen(choice?: RegExp, fakeOptions = {}) {
    const app = await renderApp({ path: '/backup', journal, fakeOptions });
    if (choice) await app.user.press(screen.getByRole('radio', { name: choice }));
    return { ...app, sharedFiles: app.services.fileSharing.sharedFiles };
  }

  /** Suspends the next backup at its first storage call, and returns the function that resumes it. */
  function suspendNextBackup(storage) {
    let resolveKeys;
    jest
      .spyOn(storage, 'getAllKeys')
      .mockReturnValueOnce(new Promise((resolve) => (resolveKeys = resolve)));
    return () => act(async () => resolveKeys([]));
  }

  test('preselects neither option and asks for one', async () => {
    const { user, sharedFiles } = await renderBackupScreen();

    await pressAndSettle(user, 'Make backup');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByText('Choose with or without a password.')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  test('shares one plain file for a double tap', async () => {
    const { user, sharedFiles } = await renderBackupScreen(/^Without/);

    await user.press(getButton('Make backup'));
    await pressAndSettle(user, 'Make backup');

    expect(sharedFiles.map(({ fileName }) => fileName)).toEqual([
      'evenkeel-backup-2027-01-10.json',
    ]);
    expect((await parseValidBackup(sharedFiles[0].contents)).journal).toMatchObject(journal);
  });

  test('shows the time of the last backup after a restart', async () => {
    const { user, restartApp } = await renderBackupScreen(/^Without/);
    await pressAndSettle(user, 'Make backup');

    await restartApp('/backup');

    expect(screen.getByText('Jan 10, 2027 at 9:41 AM')).toBeOnTheScreen();
  });

  test('encrypts with the documented KDF parameters', async () => {
    const { user, sharedFiles } = await renderBackupScreen(/^With a/);
    fireEvent.changeText(screen.getByLabelText('Password'), 'quiet harbor');
    fireEvent.changeText(screen.getByLabelText('Repeat password'), 'quiet harbor');

    await pressAndSettle(user, 'Make backup');

    const { encryption } = await parseEncryptedBackup(sharedFiles[0].contents);
    expect(encryption).toMatchObject({ memoryKib: 19_456, iterationCount: 2, parallelism: 1 });
  });

  test('reports a failed share and records no backup', async () => {
    const { user } = await renderBackupScreen(/^Without/, { share: 'failed' });

    await pressAndSettle(user, 'Make backup');

    expect(screen.getByText(/The backup couldn’t be made/)).toBeOnTheScreen();
    expect(getJournal().settings.lastBackupAt).toBeNull();
  });

  test('refuses to share a file that would be too large to restore', async () => {
    const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
    for (let index = 0; index < 50; index++) {
      services.storage.values.set(`quarantine/${index}`, 'x'.repeat(1_000_000));
    }

    await pressAndSettle(user, 'Make backup');

    expect(screen.getByText(/would be over 50 MB/)).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  test('shares nothing after the user leaves the screen', async () => {
    const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
    const resumeBackup = suspendNextBackup(services.storage);
    await pressAndSettle(user, 'Make backup');

    await pressAndSettle(user, 'Back');
    await resumeBackup();

    expect(sharedFiles).toEqual([]);
  });

  test.each([
    ['an exercise', () => openPlayer({ toolId: BREATHING_TOOL_ID }), closePlayer],
    ['the crisis fallback', () => showCrisisFallback({ channel: 'text' }), hideCrisisFallback],
  ])('defers the share sheet until %s is closed', async (_name, openOverlay, closeOverlay) => {
    const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
    const resumeBackup = suspendNextBackup(services.storage);
    await pressAndSettle(user, 'Make backup');

    await act(async () => openOverlay());
    await resumeBackup();
    expect(sharedFiles).toHaveLength(0);
    await act(async () => closeOverlay());

    expect(sharedFiles).toHaveLength(1);
  });

  test('defers the share sheet until the app is unlocked', async () => {
    const { user, services } = await renderApp({
      path: '/backup',
      settings: { appLockEnabled: true },
    });
    await pressAndSettle(user, 'Unlock');
    await user.press(screen.getByRole('radio', { name: /^Without/ }));
    const resumeBackup = suspendNextBackup(services.storage);
    await pressAndSettle(user, 'Make backup');

    await suspendAppUntil('2027-01-10T10:00:00-08:00');
    await resumeBackup();
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    expect(services.fileSharing.sharedFiles).toHaveLength(0);
    await pressAndSettle(user, 'Unlock');

    expect(services.fileSharing.sharedFiles).toHaveLength(1);
  });

  test.each([
    [/^Export check-ins/, 'evenkeel-check-ins-2027-01-10.csv', '2027-01-10,Complete,4'],
    [/^Export sessions/, 'evenkeel-sessions-2027-01-10.csv', 'Vape,3 puffs,Chronic pain'],
  ])('%s shares %s', async (buttonName, fileName, cells) => {
    const { user, sharedFiles } = await renderBackupScreen();

    await pressAndSettle(user, buttonName);

    expect(sharedFiles).toMatchObject([
      { fileName, mimeType: 'text/csv', contents: expect.stringContaining(cells) },
    ]);
  });
});

describe('restore', () => {
  async function pickFile(text: string | null) {
    const app = await renderApp({ path: '/backup/restore' });
    app.services.fileSharing.nextPickedText = text;
    await pressAndSettle(app.user, 'Choose backup file');
    return app;
  }

  async function submitPassword(user, password: string) {
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressAndSettle(user, 'Open backup');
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

    await pressAndSettle(user, 'Choose backup file');

    expect(screen.getByText('This phone already has everything in this backup.')).toBeOnTheScreen();
  });

  test('restores an encrypted file after a wrong password', async () => {
    const options = { password: 'quiet harbor', cipher: nodeCipher };
    const text = await encryptBackup(await createBackupText(journal), options, FAST_KDF_PARAMETERS);
    const { user, restartApp } = await pickFile(text);

    await submitPassword(user, 'loud harbor');
    expect(screen.getByText(/That password doesn’t match/)).toBeOnTheScreen();
    await submitPassword(user, 'quiet harbor');
    await pressAndSettle(user, 'Restore this backup');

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
    await pressAndSettle(user, 'Restore this backup');
    expect(screen.getByText(/The restore isn’t fully saved/)).toBeOnTheScreen();

    services.storage.isWriteFailing = () => false;
    await pressAndSettle(user, 'Restore this backup');

    expect(screen.getByText('Your journal is restored')).toBeOnTheScreen();
    expect(services.storage.values.has('sessions/2027-01')).toBe(true);
  });

  test('returns to onboarding on a fresh install, with the preferences restored', async () => {
    const { user, services } = await renderApp({ settings: { onboarded: false } });
    services.fileSharing.nextPickedText = readBackupFixture('plain');

    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await pressAndSettle(user, 'Restore from a backup');
    await pressAndSettle(user, 'Choose backup file');
    await pressAndSettle(user, 'Restore this backup');
    await pressAndSettle(user, 'Continue setup');

    expect(getButton('Restore from a backup')).toBeOnTheScreen();
    expect(getJournal().settings).toMatchObject({
      theme: 'dark',
      onboarded: false,
      appLockEnabled: false,
    });
  });
});
