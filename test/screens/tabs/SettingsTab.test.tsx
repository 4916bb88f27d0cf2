import { screen } from '@testing-library/react-native';

import { settingsStore } from '@/src/stores/settingsStore';
import { getButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

function getLockSwitch() {
  return screen.getByRole('switch', { name: /^App lock/ });
}

test.each([
  ['radio', 'Dark', { theme: 'dark' }],
  ['radio', 'mg/g', { unitsPct: false }],
  ['switch', /^Haptics/, { hapticsEnabled: false }],
])('stores the %s %s', async (role, name, expected) => {
  const { user, restartApp } = await renderApp({ path: '/settings' });

  await user.press(screen.getByRole(role, { name }));
  await restartApp();

  expect(settingsStore.getData()).toMatchObject(expected);
});

test('a double tap changes the haptics switch once', async () => {
  const { user } = await renderApp({ path: '/settings' });

  await user.press(screen.getByRole('switch', { name: /^Haptics/ }));
  await user.press(screen.getByRole('switch', { name: /^Haptics/ }));

  expect(screen.getByRole('switch', { name: /^Haptics/ })).not.toBeChecked();
});

test.each([
  [null, 'No backup yet'],
  ['2027-01-03T23:30:00-08:00', 'Last backup Jan 3, 2027'],
])('describes lastBackupAt %s', async (lastBackupAt, text) => {
  await renderApp({ path: '/settings', settings: { lastBackupAt } });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('leads to the disclaimer, the privacy statement and the evidence note', async () => {
  const { user } = await renderApp({ path: '/settings' });

  await user.press(getButton(/^About/));

  for (const text of [/not a medical device/, /stored only on this phone/, /2023 VA\/DoD/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('the App lock switch', () => {
  test('protects the app switcher at once', async () => {
    const { user, services } = await renderApp({ path: '/settings' });

    await user.press(getLockSwitch());

    expect(services.authentication.isAppSwitcherProtected).toBe(true);
  });

  test('locks the next launch', async () => {
    const { user, restartApp } = await renderApp({ path: '/settings' });

    await user.press(getLockSwitch());
    await restartApp();

    expect(getButton('Unlock')).toBeOnTheScreen();
  });

  test('asks for a passcode on a device without one', async () => {
    const { user } = await renderApp({
      path: '/settings',
      fakeOptions: { authentication: 'not-enrolled' },
    });

    await user.press(getLockSwitch());

    expect(screen.getByText('Set a phone passcode first')).toBeOnTheScreen();
  });

  test.each([
    ['authenticated', false],
    ['notEnrolled', false],
    ['cancelled', true],
    ['failed', true],
  ])('after turning it off with the result %s, checked is %s', async (result, checked) => {
    const { user, services } = await renderApp({
      path: '/settings',
      settings: { appLockEnabled: true },
    });
    await user.press(getButton('Unlock'));
    services.authentication.result = result;

    await user.press(getLockSwitch());

    expect(screen.getByRole('switch', { name: /^App lock/, checked })).toBeOnTheScreen();
  });
});
