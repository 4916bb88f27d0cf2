import { act, screen, within } from '@testing-library/react-native';

import { sessionStore } from '@/src/stores/sessionStore';
import { createProduct, createSession } from '@/test/support/factories';
import { getButton, getRadio, queryButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const product = createProduct();
const journal = {
  products: [product],
  sessions: [
    ...[3, 2, 0].map((helped) =>
      createSession({ startedAt: '2027-01-09T08:00:00-08:00', productId: product.id, helped }),
    ),
    createSession({
      startedAt: '2026-12-21T08:00:00-08:00',
      conditionIds: ['anxiety'],
      sideEffectIds: ['panic'],
    }),
  ],
};

test('a summary row opens its condition in the same range', async () => {
  const { user } = await renderApp({ path: '/insights', journal });

  await user.press(getButton(/^Anxiety, .*Panic in 1 session/));

  expect(getRadio('Anxiety')).toBeChecked();
  expect(getRadio('30 days')).toBeChecked();
});

test('a row with one rating is marked as too few to compare', async () => {
  const { user } = await renderApp({ path: '/what-helps', journal });

  await user.press(getRadio('Anxiety'));

  expect(getButton(/\. Too few ratings to compare/)).toBeOnTheScreen();
});

test('rows can be grouped by method', async () => {
  const { user } = await renderApp({ path: '/what-helps', journal });

  await user.press(getRadio('By method'));

  expect(getButton(/^Vape\. .*Helped a lot or fully in 2 of 3/)).toBeOnTheScreen();
});

test('a row is a single stop for a screen reader', async () => {
  await renderApp({ path: '/what-helps', journal });

  const row = getButton(/Helped a lot or fully in 2 of 3/);

  expect(within(row).queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('a row opens its own sessions only', async () => {
  const { user } = await renderApp({ path: '/what-helps', journal });

  await user.press(getButton(/^Harlequin\./));

  expect(screen.getAllByRole('button', { name: /^Harlequin, 8:00 AM/ })).toHaveLength(3);
  expect(queryButton(/^No product noted/)).toBeNull();
});

test.each([
  ['All', 'All dates'],
  ['14 days', 'Dec 28, 2026 to Jan 10, 2027'],
])('the sessions of a row for %s are headed "%s"', async (rangeLabel, expectedText) => {
  const { user } = await renderApp({ path: '/what-helps', journal });
  await user.press(getRadio(rangeLabel));

  await user.press(getButton(/^Harlequin\./));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the sessions of a row say so when the last one is gone', async () => {
  const { user } = await renderApp({ path: '/what-helps', journal });
  await user.press(getButton(/^Harlequin\./));

  await act(async () => journal.sessions.forEach(sessionStore.removeRecord));

  expect(screen.getByText('No sessions left here')).toBeOnTheScreen();
});

test('a condition without sessions in the range offers all dates', async () => {
  const { user } = await renderApp({ path: '/what-helps', journal });
  await user.press(getRadio('Anxiety'));
  await user.press(getRadio('14 days'));

  await user.press(getButton('Show all dates'));

  expect(getButton(/\. Panic in 1 session/)).toBeOnTheScreen();
});

test('an empty journal offers to log a session', async () => {
  await renderApp({ path: '/what-helps' });

  expect(getButton('Log a session')).toBeOnTheScreen();
});
