import { screen } from '@testing-library/react-native';

import { getButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const CHAT_URL = 'https://www.veteranscrisisline.net/get-help-now/chat/';

test.each([
  [/^Call the/, 'tel:988'],
  [/^Text the/, 'sms:838255'],
  [/^Chat with/, CHAT_URL],
])('%s opens %s in one tap', async (name, url) => {
  const { user, services } = await renderApp();

  await user.press(getButton(name));

  expect(services.crisisLinks.requestedUrls).toEqual([url]);
});

test.each([
  [/^Call the/, '988, then press 1'],
  [/^Text the/, '838255'],
  [/^Chat with/, 'veteranscrisisline.net/get-help-now/chat/'],
])('%s shows %s when the device cannot open it', async (name, address) => {
  const { user } = await renderApp({ fakeOptions: { crisis: 'unavailable' } });

  await user.press(getButton(name));

  expect(screen.getByText(address)).toBeOnTheScreen();
});

test('a double tap on Text opens one composer', async () => {
  const { user, services } = await renderApp();

  await user.press(getButton(/^Text the/));
  await user.press(getButton(/^Text the/));

  expect(services.crisisLinks.requestedUrls).toEqual(['sms:838255']);
});

test('the fallback announces the number', async () => {
  const { user, services } = await renderApp({ fakeOptions: { crisis: 'unavailable' } });

  await user.press(getButton(/^Text the/));

  expect(services.screenReader.announcements.at(-1)).toContain('8 3 8 2 5 5');
});

test('Try again repeats the call', async () => {
  const { user, services } = await renderApp({ fakeOptions: { crisis: 'unavailable' } });
  await user.press(getButton(/^Call the/));

  await user.press(getButton('Try again'));

  expect(services.crisisLinks.requestedUrls).toEqual(['tel:988', 'tel:988']);
});

test('Call works while a text is still pending', async () => {
  const { user, services } = await renderApp({
    arrange: ({ crisisLinks }) => (crisisLinks.composeText = () => new Promise(() => {})),
  });
  await user.press(getButton(/^Text the/));

  await user.press(getButton(/^Call the/));

  expect(services.crisisLinks.requestedUrls).toEqual(['tel:988']);
});

test('opening a crisis channel pauses the player', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Breathe Now'));

  await user.press(getButton(/^Chat with/));

  expect(getButton('Resume')).toBeOnTheScreen();
});
