import { screen } from '@testing-library/react-native';

import { FAKE_PURCHASE_DURATION_MS } from '@/dev/fakes/fakeBilling';
import { getButton, queryButton } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

function renderTip(billing = 'purchased') {
  return renderApp({ path: '/settings/tip', fakeOptions: { billing } });
}

test.each([
  ['purchased', 'Thank you'],
  ['cancelled', 'Canceled. You weren’t charged.'],
  ['failed', 'The tip didn’t go through.'],
])('a %s purchase shows a message and stores nothing', async (outcome, message) => {
  const { user, services } = await renderTip(outcome);

  await user.press(getButton('Tip $2.99'));
  await advanceTime(FAKE_PURCHASE_DURATION_MS);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.storage.writes).toEqual([]);
});

test('a double tap starts one purchase', async () => {
  const { user, services } = await renderTip();

  await user.press(getButton('Tip $2.99'));
  await user.press(getButton('Tip $2.99'));

  expect(services.billing.purchaseAttemptCount).toBe(1);
});

test('a connection lost after the price has loaded starts no purchase', async () => {
  const { user, services } = await renderTip();
  services.billing.outcome = 'offline';

  await user.press(getButton('Tip $2.99'));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(services.billing.purchaseAttemptCount).toBe(0);
});

test.each([
  ['offline', /You’re offline/],
  ['price-error', /didn’t answer/],
])('the price can be loaded again after the outcome %s', async (outcome, message) => {
  const { user, services } = await renderTip(outcome);
  expect(screen.getByText(message)).toBeOnTheScreen();
  services.billing.outcome = 'purchased';

  await user.press(getButton('Try again'));

  expect(getButton('Tip $2.99')).toBeOnTheScreen();
});

test('unavailable billing offers no purchase', async () => {
  await renderTip('unavailable');

  expect(screen.getByText(/Tips aren’t available/)).toBeOnTheScreen();
  expect(queryButton(/^Tip/)).not.toBeOnTheScreen();
});
