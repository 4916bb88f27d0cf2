import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getButton } from '@/test/support/queries';
import { openLink, pressAndroidBack, renderApp } from '@/test/support/renderApp';

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

test('back closes the player, not a screen that a link opened beneath it', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Breathe Now'));
  await openLink('/check-in');

  await pressAndroidBack();

  expect(screen.getByText('Saved as you go')).toBeOnTheScreen();
});

test('back leaves the app from the lock, with a screen open beneath it', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await renderApp({ path: '/check-in', settings: { appLockEnabled: true } });

  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
