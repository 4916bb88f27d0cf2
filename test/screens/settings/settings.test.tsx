import { screen } from '@testing-library/react-native';

import { FAKE_PURCHASE_DURATION_MS } from '@/dev/fakes/fakeBilling';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/hooks/useDoubleTapGuard';
import { settingsStore } from '@/src/stores/settingsStore';
import { triggerStore } from '@/src/stores/triggerStore';
import { triggerSchema } from '@/src/types/trigger';
import { getButton, queryButton } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

describe('the Settings tab', () => {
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
});

describe('triggers', () => {
  const path = '/settings/triggers';

  test('an added trigger is stored', async () => {
    const { user, restartApp } = await renderApp({ path });

    await user.type(screen.getByLabelText('New trigger'), ' Fireworks ');
    await user.press(getButton('Add trigger'));
    await restartApp(path);

    expect(getButton('Rename Fireworks')).toBeOnTheScreen();
  });

  test('a duplicate gets an error and keeps its text', async () => {
    const { user } = await renderApp({ path });

    await user.type(screen.getByLabelText('New trigger'), 'crowds', { submitEditing: true });

    expect(screen.getByText('“Crowds” is already on your list.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New trigger')).toHaveDisplayValue('crowds');
  });

  test('a renamed default keeps the id that past check-ins refer to', async () => {
    const { user } = await renderApp({ path });

    await user.press(getButton('Rename Crowds'));
    await user.type(screen.getByLabelText('New name for Crowds'), ' or lines');
    await user.press(getButton('Save'));

    expect(triggerStore.getData().map((trigger) => triggerSchema.parse(trigger))).toMatchObject([
      { id: 'crowds', label: 'Crowds or lines', custom: false },
    ]);
  });

  test('an archived trigger can be restored', async () => {
    const { user } = await renderApp({ path });

    await user.press(getButton('Archive Crowds'));
    expect(queryButton('Rename Crowds')).not.toBeOnTheScreen();

    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await user.press(getButton('Restore Crowds'));
    expect(getButton('Rename Crowds')).toBeOnTheScreen();
  });

  test('a double tap does not archive the row that moves under the finger', async () => {
    const { user } = await renderApp({ path });

    await user.press(getButton('Archive Crowds'));
    await user.press(getButton('Archive Loud noises'));

    expect(triggerStore.getData()).toMatchObject([{ id: 'crowds', archived: true }]);
  });
});

describe('the tip', () => {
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
});
