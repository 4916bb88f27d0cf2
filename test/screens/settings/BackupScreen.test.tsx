import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';
import { BREATHING_TOOL_ID } from '@/src/lib/coping/copingTools';
import { hideCrisisFallback, showCrisisFallback } from '@/src/stores/crisisFallbackStore';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { closePlayer, openPlayer } from '@/src/stores/playerStore';
import { parseEncryptedBackup, parseValidBackup } from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';
import { pressButtons } from '@/test/support/gestures';
import { getButton, getRadio } from '@/test/support/queries';
import { advanceTime, renderApp, suspendAppUntil } from '@/test/support/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('@/test/support/expoCryptoMock').expoCryptoMock);

const journal = { checkIns: [createCheckIn()], sessions: [createSession()] };

async function renderBackupScreen(choice?: RegExp, fakeOptions = {}) {
  const app = await renderApp({ path: '/backup', journal, fakeOptions });
  if (choice) await app.user.press(getRadio(choice));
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

  await pressButtons(user, 'Make backup');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByText('Choose with or without a password.')).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

test('shares one plain file for a double tap', async () => {
  const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
  const resumeBackup = suspendNextBackup(services.storage);

  await user.press(getButton('Make backup'));
  await pressButtons(user, 'Make backup');
  await resumeBackup();
  await advanceTime(DOUBLE_TAP_WINDOW_MS);

  expect(sharedFiles.map(({ fileName }) => fileName)).toEqual(['evenkeel-backup-2027-01-10.json']);
  expect((await parseValidBackup(sharedFiles[0].contents)).journal).toMatchObject(journal);
});

test('shows the time of a confirmed backup after a restart', async () => {
  const { user, restartApp } = await renderBackupScreen(/^Without/);
  await pressButtons(user, 'Make backup', 'Yes, I saved it');

  await restartApp('/backup');

  expect(screen.getByText('Jan 10, 2027 at 9:41 AM')).toBeOnTheScreen();
});

test('records no backup when the user did not save the file', async () => {
  const { user } = await renderBackupScreen(/^Without/);

  await pressButtons(user, 'Make backup', 'No, not yet');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('records no backup when the app closes before the confirmation', async () => {
  const { user, restartApp } = await renderBackupScreen(/^Without/);
  await pressButtons(user, 'Make backup');

  await restartApp('/backup');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('Delete all data shows that a declined backup does not exist', async () => {
  const { user } = await renderApp({ path: '/settings/delete-all', journal });
  await pressButtons(user, /^Make a backup first/);
  await user.press(getRadio(/^Without/));

  await pressButtons(user, 'Make backup', 'No, not yet', 'Back');

  expect(getButton('Make a backup first, No backup yet')).toBeOnTheScreen();
});

test('encrypts with the documented KDF parameters', async () => {
  const { user, sharedFiles } = await renderBackupScreen(/^With a/);
  fireEvent.changeText(screen.getByLabelText('Password'), 'quiet harbor');
  fireEvent.changeText(screen.getByLabelText('Repeat password'), 'quiet harbor');

  await pressButtons(user, 'Make backup');

  const { encryption } = await parseEncryptedBackup(sharedFiles[0].contents);
  expect(encryption).toMatchObject({ memoryKib: 19_456, iterationCount: 2, parallelism: 1 });
});

test('reports a failed share and records no backup', async () => {
  const { user } = await renderBackupScreen(/^Without/, { share: 'failed' });

  await pressButtons(user, 'Make backup');

  expect(screen.getByText(/The backup couldn’t be made/)).toBeOnTheScreen();
  expect(getJournal().settings.lastBackupAt).toBeNull();
});

test('refuses to share a file that would be too large to restore', async () => {
  const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
  for (let index = 0; index < 50; index++) {
    services.storage.values.set(`quarantine/${index}`, 'x'.repeat(1_000_000));
  }

  await pressButtons(user, 'Make backup');

  expect(screen.getByText(/would be over 50 MB/)).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

test('shares nothing after the user leaves the screen', async () => {
  const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
  const resumeBackup = suspendNextBackup(services.storage);
  await pressButtons(user, 'Make backup');

  await pressButtons(user, 'Back');
  await resumeBackup();

  expect(sharedFiles).toEqual([]);
});

test.each([
  ['an exercise', () => openPlayer({ toolId: BREATHING_TOOL_ID }), closePlayer],
  ['the crisis fallback', () => showCrisisFallback({ channel: 'text' }), hideCrisisFallback],
])('defers the share sheet until %s is closed', async (_name, openOverlay, closeOverlay) => {
  const { user, services, sharedFiles } = await renderBackupScreen(/^Without/);
  const resumeBackup = suspendNextBackup(services.storage);
  await pressButtons(user, 'Make backup');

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
  await pressButtons(user, 'Unlock');
  await user.press(getRadio(/^Without/));
  const resumeBackup = suspendNextBackup(services.storage);
  await pressButtons(user, 'Make backup');

  await suspendAppUntil('2027-01-10T10:00:00-08:00');
  await resumeBackup();
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  expect(services.fileSharing.sharedFiles).toHaveLength(0);
  await pressButtons(user, 'Unlock');

  expect(services.fileSharing.sharedFiles).toHaveLength(1);
});

test.each([
  [/^Export check-ins/, 'evenkeel-check-ins-2027-01-10.csv', '2027-01-10,Complete,4'],
  [/^Export sessions/, 'evenkeel-sessions-2027-01-10.csv', 'Vape,3 puffs,Chronic pain'],
])('%s shares %s', async (buttonName, fileName, cells) => {
  const { user, sharedFiles } = await renderBackupScreen();

  await pressButtons(user, buttonName);

  expect(sharedFiles).toMatchObject([
    { fileName, mimeType: 'text/csv', contents: expect.stringContaining(cells) },
  ]);
});
