import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { EMPTY_JOURNAL } from '@/src/types/journal';
import { parseValidBackup, readBackupFixture } from '@/test/support/backups';
import { createCheckIn, createSession } from '@/test/support/factories';
import { getButton, getHeading, getRadio, queryButton } from '@/test/support/queries';
import { advanceTime, openLink, renderApp } from '@/test/support/renderApp';

const DELETE_ALL_PATH = '/settings/delete-all';
const ONBOARDING_TITLE = 'A private journal, at your own pace';

async function confirmDeletion(user, confirmation = 'DELETE') {
  await user.type(screen.getByLabelText('Type DELETE to confirm'), confirmation);
  await user.press(getButton('Delete everything'));
  await advanceTime(0);
}

async function completeOnboarding(user) {
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await user.press(getButton(/^(Continue|Finish)$/));
  }
}

test('check 12: delete all returns to onboarding, and the lists are empty', async () => {
  const { journal } = await parseValidBackup(readBackupFixture('plain'));
  const { user } = await renderApp({ path: '/settings', journal });

  await user.press(getButton(/^Delete all data/));
  await confirmDeletion(user);

  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  expect(getJournal()).toEqual(EMPTY_JOURNAL);
  await completeOnboarding(user);
  expect(screen.getByText('No check-in today')).toBeOnTheScreen();
  await openLink('/sessions');
  expect(getHeading('No sessions yet')).toBeOnTheScreen();
});

test('clears every key, notification and cached file', async () => {
  const { user, services } = await renderApp({
    path: DELETE_ALL_PATH,
    journal: { sessions: [createSession()] },
    settings: { reminderEnabled: true },
    arrange({ storage, fileSharing, notifications }) {
      storage.values.set('quarantine/2026/sessions', 'x').set('unknown', '{"formatVersion":1}');
      fileSharing.sharedFiles.push({ fileName: 'a.csv' });
      notifications.deliveredCount = 1;
    },
  });
  const clearPhotos = jest.spyOn(services.photos, 'clearCache');
  const clearPrints = jest.spyOn(services.pdfPrinter, 'clearCache');

  await confirmDeletion(user, 'delete ');

  expect(services.storage.values.size).toBe(0);
  expect(services.notifications).toMatchObject({ scheduledTriggers: [], deliveredCount: 0 });
  expect(services.fileSharing.sharedFiles).toEqual([]);
  expect(clearPhotos).toHaveBeenCalled();
  expect(clearPrints).toHaveBeenCalled();
});

test('deletes nothing without the whole word', async () => {
  const journal = { sessions: [createSession()] };
  const { user } = await renderApp({ path: DELETE_ALL_PATH, journal });

  await confirmDeletion(user, 'DELET');

  expect(screen.getByText('Nothing was deleted. Type the word DELETE first.')).toBeOnTheScreen();
  expect(getJournal().sessions).toHaveLength(1);
});

test('names what remains after the screen has unmounted', async () => {
  const { user, services } = await renderApp({ path: DELETE_ALL_PATH });
  jest.spyOn(services.notifications, 'clearAll').mockRejectedValueOnce(new Error('I/O error'));

  await confirmDeletion(user);

  expect(getJournal().settings.onboarded).toBe(false);
  expect(screen.getByText(/^Still on this phone: reminders\./)).toBeOnTheScreen();
});

test('retries after a key could not be removed', async () => {
  const journal = { sessions: [createSession()] };
  const { user, services } = await renderApp({ path: DELETE_ALL_PATH, journal });
  services.storage.isWriteFailing = (key) => key === 'sessions/2027-01';
  await confirmDeletion(user);
  expect(screen.getByText(/^Still on this phone: part of your journal\./)).toBeOnTheScreen();

  services.storage.isWriteFailing = () => false;
  await user.press(getButton('Try again'));
  await advanceTime(0);

  expect(services.storage.values.size).toBe(0);
  expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

describe('the recovery screen', () => {
  async function renderAfterFailedLoad(storageOption = 'read-error') {
    const journal = { checkIns: [createCheckIn()] };
    return renderApp({ journal, fakeOptions: { storage: storageOption } });
  }

  async function renderAfterRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const sessions = [createSession(), createSession({ conditionIds: null })];
    return renderApp({ path: '/sessions', journal: { sessions } });
  }

  async function makePlainBackup({ user, services }) {
    await user.press(getButton(/^Make a backup/));
    await user.press(getRadio(/^Without a password/));
    await user.press(getButton('Make backup'));
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    return parseValidBackup(services.fileSharing.sharedFiles[0].contents);
  }

  afterEach(() => jest.mocked(console.error).mockRestore?.());

  test('is announced', async () => {
    const { services } = await renderAfterFailedLoad();

    expect(services.screenReader.announcements).toContain('Your journal didn’t open');
  });

  test('backs up what could be read, and writes nothing', async () => {
    const app = await renderAfterFailedLoad();

    const backup = await makePlainBackup(app);

    expect(backup).toMatchObject({
      isPartial: true,
      journal: { checkIns: [{ date: '2027-01-10' }] },
    });
    expect(app.services.storage.writes).toEqual([]);
  });

  test('makes a restorable backup when a record caused a render error', async () => {
    const backup = await makePlainBackup(await renderAfterRenderError());

    expect(backup.journal.sessions).toHaveLength(1);
    expect(screen.getByText(/keeps a copy of 1 damaged item/)).toBeOnTheScreen();
  });

  test.each([
    ['a failed read', () => renderAfterFailedLoad()],
    ['a newer format', () => renderAfterFailedLoad('newer-format')],
    ['a render error', renderAfterRenderError],
  ])('leads to onboarding after delete-all from %s', async (_cause, renderRecovery) => {
    const { user, services } = await renderRecovery();

    await user.press(getButton(/^Delete all data, Erase everything and start again/));
    await confirmDeletion(user);
    await advanceTime(0);

    expect(screen.getByText(ONBOARDING_TITLE)).toBeOnTheScreen();
    expect(queryButton('Delete everything')).toBeNull();
    expect(services.storage.values.size).toBe(0);
  });
});
