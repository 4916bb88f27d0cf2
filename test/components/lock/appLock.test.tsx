import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { showDialog } from '@/src/stores/dialogStore';
import { eraseJournal } from '@/src/stores/persistence/journalPersistence';
import { showSupportOffer } from '@/src/stores/supportOfferStore';
import { showToast } from '@/src/stores/toastStore';
import { getButton, queryButton } from '@/test/support/queries';
import {
  openLink,
  pressAndroidBack,
  renderApp,
  setAppState,
  suspendAppUntil,
} from '@/test/support/renderApp';

const TEN_MINUTES_LATER = '2027-01-10T09:51:00-08:00';

function renderLocked(options = {}) {
  return renderApp({ settings: { appLockEnabled: true }, ...options });
}

async function renderUnlocked(options = {}) {
  const app = await renderLocked(options);
  await app.user.press(getButton('Unlock'));
  return app;
}

function queryHomeTab() {
  return screen.queryByRole('tab', { name: 'Home' });
}

describe('while locked', () => {
  test('the journal is hidden', async () => {
    await renderLocked();

    expect(queryHomeTab()).not.toBeOnTheScreen();
  });

  test('no system prompt is shown', async () => {
    const { services } = await renderLocked();

    expect(services.authentication.promptCount).toBe(0);
  });

  test.each([
    [/^Call the/, 'tel:988'],
    [/^Text the/, 'sms:838255'],
    [/^Chat with/, 'https://www.veteranscrisisline.net/get-help-now/chat/'],
  ])('%s opens the crisis line', async (name, url) => {
    const { user, services } = await renderLocked();

    await user.press(getButton(name));

    expect(services.crisisLinks.requestedUrls).toEqual([url]);
  });

  test.each(['Breathe Now', 'Ground Me Now'])('%s starts the player', async (name) => {
    const { user } = await renderLocked();

    await user.press(getButton(name));

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('a device that cannot call shows the number', async () => {
    const { user } = await renderLocked({ fakeOptions: { crisis: 'unavailable' } });

    await user.press(getButton(/^Call the/));

    expect(screen.getByText('988, then press 1')).toBeOnTheScreen();
  });

  test.each([
    ['a toast', () => showToast('Saved Harlequin'), /Harlequin/],
    ['a dialog', () => void showDialog({ title: 'Delete Harlequin?', actions: [] }), /Harlequin/],
    ['a notice', showSupportOffer, /hard stretch/],
  ])('%s is neither shown nor announced', async (_name, showContent, text) => {
    const { services } = await renderLocked();

    await act(async () => showContent());

    expect(screen.queryByText(text)).not.toBeOnTheScreen();
    expect(services.screenReader.announcements).toEqual(['Evenkeel is locked']);
  });

  test('a link shows its screen only after unlocking', async () => {
    const { user } = await renderLocked();

    await openLink('/settings/about');
    expect(screen.queryByText('Your privacy')).not.toBeOnTheScreen();

    await user.press(getButton('Unlock'));
    expect(screen.getByText('Your privacy')).toBeOnTheScreen();
  });

  test('the Android back button leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderLocked({ path: '/settings/about' });

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('Unlock', () => {
  test('shows the journal', async () => {
    await renderUnlocked();

    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test.each(['cancelled', 'failed'])('can be tried again after a %s prompt', async (outcome) => {
    await renderUnlocked({ fakeOptions: { authentication: outcome } });

    expect(getButton('Unlock')).toBeEnabled();
    expect(queryHomeTab()).not.toBeOnTheScreen();
  });

  test('expires if the prompt succeeds while the app is in the background', async () => {
    const { user, services } = await renderLocked();
    let resolvePrompt;
    services.authentication.authenticate = () =>
      new Promise((resolve) => (resolvePrompt = resolve));
    await user.press(getButton('Unlock'));

    await setAppState('background');
    await act(async () => resolvePrompt('authenticated'));
    jest.setSystemTime(new Date(TEN_MINUTES_LATER));
    await setAppState('active');

    expect(getButton('Unlock')).toBeOnTheScreen();
  });

  test('shows the journal if the passcode was removed from the device', async () => {
    await renderUnlocked({ fakeOptions: { authentication: 'not-enrolled' } });

    expect(queryHomeTab()).toBeOnTheScreen();
  });
});

describe('after unlocking', () => {
  test.each([
    ['it has spent a minute in the background', '2027-01-10T09:42:01-08:00'],
    ['the clock is set backwards', '2027-01-09T09:41:00-08:00'],
  ])('the app locks when %s', async (_case, timestamp) => {
    await renderUnlocked();

    await suspendAppUntil(timestamp);

    expect(getButton('Unlock')).toBeOnTheScreen();
  });

  test('the app stays unlocked after 59 seconds in the background', async () => {
    await renderUnlocked();

    await suspendAppUntil('2027-01-10T09:41:59-08:00');

    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test('the app stays unlocked under a system prompt', async () => {
    await renderUnlocked();

    await setAppState('inactive');
    jest.setSystemTime(new Date(TEN_MINUTES_LATER));
    await setAppState('active');

    expect(queryHomeTab()).toBeOnTheScreen();
  });

  test('the journal is covered as soon as the app is in the background', async () => {
    await renderUnlocked();

    await setAppState('background');

    expect(queryHomeTab()).not.toBeOnTheScreen();
  });

  test('typed text survives the next lock', async () => {
    const { user } = await renderUnlocked({ path: '/settings/triggers' });
    await user.type(screen.getByLabelText('New trigger'), 'Sirens');

    await suspendAppUntil(TEN_MINUTES_LATER);
    await user.press(getButton('Unlock'));

    expect(screen.getByLabelText('New trigger')).toHaveDisplayValue('Sirens');
  });

  test('erasing the journal removes the lock', async () => {
    await renderUnlocked();

    await act(eraseJournal);
    await suspendAppUntil(TEN_MINUTES_LATER);

    expect(queryButton('Unlock')).not.toBeOnTheScreen();
  });

  test('erasing the journal ends the app switcher protection', async () => {
    const { services } = await renderUnlocked();

    await act(eraseJournal);

    expect(services.authentication.isAppSwitcherProtected).toBe(false);
  });
});

test('unreadable settings put the recovery screen behind the lock', async () => {
  const { user } = await renderApp({
    arrange: ({ storage }) => (storage.isReadFailing = (key) => key === 'settings'),
  });
  expect(screen.queryByText('Your journal didn’t open')).not.toBeOnTheScreen();

  await user.press(getButton('Unlock'));

  expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();
});
