import { act, screen } from '@testing-library/react-native';

import { checkInStore } from '@/src/stores/checkInStore';
import { createCheckIn } from '@/test/support/factories';
import { getButton } from '@/test/support/queries';
import { renderApp, setAppState, suspendAppUntil } from '@/test/support/renderApp';

const DAILY_TRIGGERS = [{ type: 'daily', hour: 20, minute: 0 }];
const DENIED_MESSAGE = 'Notifications off in system settings.';

function renderWithReminder(options = {}) {
  return renderApp({ ...options, settings: { reminderEnabled: true, ...options.settings } });
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: /^Daily reminder/ });
}

describe('the schedule', () => {
  test('is built at launch', async () => {
    const { services } = await renderWithReminder();

    expect(services.notifications.scheduledTriggers).toEqual(DAILY_TRIGGERS);
  });

  test('follows a new time', async () => {
    const { user, services } = await renderWithReminder({ path: '/settings' });
    services.dateTimePicker.nextValue = new Date('2027-01-10T07:05');

    await user.press(getButton('Reminder time, Around 8:00 PM'));

    expect(getButton('Reminder time, Around 7:05 AM')).toBeOnTheScreen();
    expect(services.notifications.scheduledTriggers).toEqual([
      { type: 'daily', hour: 7, minute: 5 },
    ]);
  });

  test('is emptied when the reminder is turned off', async () => {
    const { user, services } = await renderWithReminder({ path: '/settings' });

    await user.press(getReminderSwitch());

    expect(services.notifications.scheduledTriggers).toEqual([]);
  });

  test('is built after a double tap on the switch', async () => {
    const { user, services } = await renderApp({ path: '/settings' });

    await user.press(getReminderSwitch());
    await user.press(getReminderSwitch());

    expect(services.notifications.scheduledTriggers).toEqual(DAILY_TRIGGERS);
  });

  test('skips today, a Sunday, when the check-in is completed', async () => {
    const { services } = await renderWithReminder();

    await act(async () => checkInStore.saveRecord(createCheckIn()));

    const repeatingTriggers = services.notifications.scheduledTriggers.filter(
      ({ type }) => type !== 'date',
    );
    expect(repeatingTriggers.map(({ weekday }) => weekday)).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test('does not skip today for a draft', async () => {
    const checkIns = [createCheckIn({ status: 'draft' })];

    const { services } = await renderWithReminder({ journal: { checkIns } });

    expect(services.notifications.scheduledTriggers).toEqual(DAILY_TRIGGERS);
  });

  test('is daily again on the next day', async () => {
    const { services } = await renderWithReminder({ journal: { checkIns: [createCheckIn()] } });

    await suspendAppUntil('2027-01-11T09:00:00-08:00');

    expect(services.notifications.scheduledTriggers).toEqual(DAILY_TRIGGERS);
  });

  test('is left alone after a failed load', async () => {
    const { services } = await renderWithReminder({
      arrange({ storage, notifications }) {
        notifications.scheduledTriggers = DAILY_TRIGGERS;
        storage.isReadFailing = (key) => key === 'settings';
      },
    });

    await setAppState('active');

    expect(services.notifications.scheduledTriggers).toEqual(DAILY_TRIGGERS);
  });

  test('reports a failure in the row', async () => {
    await renderWithReminder({
      path: '/settings',
      fakeOptions: { notifications: 'schedule-error' },
    });

    expect(screen.getByText(/It couldn’t be set/)).toBeOnTheScreen();
  });
});

test('a delivered reminder stays until the check-in is completed', async () => {
  const { services } = await renderWithReminder({
    arrange: ({ notifications }) => (notifications.deliveredCount = 1),
  });
  expect(services.notifications.deliveredCount).toBe(1);

  await act(async () => checkInStore.saveRecord(createCheckIn()));

  expect(services.notifications.deliveredCount).toBe(0);
});

describe('a denied permission', () => {
  async function renderAfterDenial() {
    const app = await renderApp({ path: '/settings', fakeOptions: { notifications: 'denied' } });
    await app.user.press(getReminderSwitch());
    return app;
  }

  test('is shown in the row', async () => {
    await renderAfterDenial();

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('links to system settings', async () => {
    const { user, services } = await renderAfterDenial();

    await user.press(getButton(/^Open system settings/));

    expect(services.notifications.systemSettingsOpenCount).toBe(1);
  });

  test('is no longer shown on return with permission', async () => {
    const { services } = await renderAfterDenial();
    services.notifications.isPermitted = true;

    await setAppState('active');

    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
    expect(getReminderSwitch()).toBeChecked();
  });
});

describe('a tap', () => {
  const arrangeLaunchTap = ({ notifications }) => notifications.tapReminder();

  test('opens the check-in while the app is running', async () => {
    const { services } = await renderWithReminder({ path: '/settings' });

    await act(async () => services.notifications.tapReminder());

    expect(screen.getByLabelText('Step 1 of 8')).toBeOnTheScreen();
  });

  test('replaces a check-in left open on the previous day', async () => {
    const checkIns = [createCheckIn()];
    const { services } = await renderWithReminder({ path: '/check-in', journal: { checkIns } });
    expect(screen.queryByLabelText('Step 1 of 8')).not.toBeOnTheScreen();
    await suspendAppUntil('2027-01-11T20:00:00-08:00');

    await act(async () => services.notifications.tapReminder());

    expect(screen.getByLabelText('Step 1 of 8')).toBeOnTheScreen();
  });

  test('opens the check-in from a cold start', async () => {
    await renderWithReminder({ arrange: arrangeLaunchTap });

    expect(screen.getByLabelText('Step 1 of 8')).toBeOnTheScreen();
  });

  test('opens the check-in only after the app is unlocked', async () => {
    const { user } = await renderWithReminder({
      settings: { appLockEnabled: true },
      arrange: arrangeLaunchTap,
    });
    expect(screen.queryByLabelText('Step 1 of 8', { hidden: true })).not.toBeOnTheScreen();

    await user.press(getButton('Unlock'));

    expect(screen.getByLabelText('Step 1 of 8')).toBeOnTheScreen();
  });

  test('does not bypass onboarding', async () => {
    await renderWithReminder({ settings: { onboarded: false }, arrange: arrangeLaunchTap });

    expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
  });
});
