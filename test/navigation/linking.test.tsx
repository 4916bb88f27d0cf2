import { screen } from '@testing-library/react-native';

import { getButton } from '@/test/support/queries';
import { openLink, renderApp } from '@/test/support/renderApp';

test('a launch link opens its tab', async () => {
  await renderApp({ path: '/insights' });

  expect(screen.getByRole('tab', { name: 'Insights' })).toBeSelected();
});

test('a link opens its tab while the app is running', async () => {
  await renderApp();

  await openLink('/coping');

  expect(screen.getByRole('tab', { name: 'Coping' })).toBeSelected();
});

test('a screen opened by a link goes back to Home', async () => {
  const { user } = await renderApp({ path: '/history' });

  await user.press(getButton('Back'));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a link does not bypass onboarding', async () => {
  await renderApp({ path: '/sessions', settings: { onboarded: false } });

  expect(screen.queryByRole('tab', { name: 'Sessions' })).not.toBeOnTheScreen();
});
