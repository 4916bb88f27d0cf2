import { screen } from '@testing-library/react-native';

import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';
import { pressButtons } from '@/test/support/gestures';
import { getButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

function renderCrisisHelp(cardFields = {}, fakeOptions = {}) {
  const emergencyCard = { ...EMPTY_EMERGENCY_CARD, ...cardFields };
  return renderApp({ path: '/crisis', journal: { emergencyCard }, fakeOptions });
}

test.each([
  [/^Call 9 8 8, then press 1/, 'tel:988'],
  [/^Text 8 3 8 2 5 5/, 'sms:838255'],
  [/^Chat online/, 'https://www.veteranscrisisline.net/get-help-now/chat/'],
  [/^Call 9 1 1/, 'tel:911'],
  [/^TTY/, 'tel:711'],
  [/^Europe/, 'tel:+18447025495'],
  [/^Pacific/, 'tel:+18447025493'],
  [/^Central Command/, 'tel:+18554227719'],
  [/^Africa/, 'tel:+18884826054'],
  [/^Southern Command/, 'tel:+18669899599'],
])('%s opens %s', async (name, expectedUrl) => {
  const { user, services } = await renderCrisisHelp();

  await user.press(getButton(name));

  expect(services.crisisLinks.requestedUrls).toEqual([expectedUrl]);
});

test.each([/^Text 8 3 8/, /^Chat online/])('a double tap on %s opens it once', async (name) => {
  const { user, services } = await renderCrisisHelp();

  await user.press(getButton(name));
  await user.pressWithoutWaiting(getButton(name));

  expect(services.crisisLinks.requestedUrls).toHaveLength(1);
});

test('says that nobody monitors the journal', async () => {
  await renderCrisisHelp();

  expect(screen.getByText(/^Nobody monitors this journal/)).toBeOnTheScreen();
});

test('calls the contact without the extension', async () => {
  const { user, services } = await renderCrisisHelp({
    contactName: 'Alex',
    contactPhone: '(202) 555-0142 ext. 3',
  });

  await user.press(getButton(/^Call Alex/));

  expect(services.crisisLinks.requestedUrls).toEqual(['tel:2025550142']);
});

test('an undialable number opens its field and calls nobody', async () => {
  const { user, services } = await renderCrisisHelp({ contactPhone: '555-HELP' });

  await pressButtons(user, /^Check the number for your contact/);

  expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('555-HELP');
  expect(services.crisisLinks.requestedUrls).toEqual([]);
});

test('a contact can be added and then called', async () => {
  const { user, services } = await renderCrisisHelp();
  await pressButtons(user, /^Add someone to call/);
  await user.type(screen.getByLabelText('Contact phone'), '2025550142');

  await pressButtons(user, 'Done', /^Call your contact/);

  expect(services.crisisLinks.requestedUrls).toEqual(['tel:2025550142']);
});

test('shows the number when the device cannot call', async () => {
  const { user } = await renderCrisisHelp({}, { crisis: 'unavailable' });

  await user.press(getButton(/^Call 9 1 1/));

  expect(screen.getByText('911')).toBeOnTheScreen();
});

test('opens the emergency card', async () => {
  const { user } = await renderCrisisHelp({ safePlace: 'The back porch' });

  await pressButtons(user, /^Emergency card/);

  expect(screen.getByText('The back porch')).toBeOnTheScreen();
});
