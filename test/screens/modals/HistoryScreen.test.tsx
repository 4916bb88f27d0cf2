import { screen } from '@testing-library/react-native';

import { checkInStore } from '@/src/stores/checkInStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { completeCheckIn, rateClusters } from '@/test/support/checkInFlow';
import {
  createCheckIn,
  createCheckInWithSeverity,
  createCopingRun,
  createSession,
} from '@/test/support/factories';
import { getButton, getRadio } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const DATE = '2027-01-05';
const DATE_NAME = /^Tuesday, January 5,/;

async function openDay(journal = {}) {
  const app = await renderApp({ path: '/history', journal });
  await app.user.press(getRadio(DATE_NAME));
  return app;
}

describe('the calendar', () => {
  test('future days and months are disabled', async () => {
    await renderApp({ path: '/history' });

    expect(getRadio(/January 10, today/)).toBeEnabled();
    expect(getRadio('Monday, January 11')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('Next month never selects a future day', async () => {
    const { user } = await renderApp({ path: '/history' });
    await user.press(getButton('Previous month'));
    await user.press(getRadio(/December 29/));

    await user.press(getButton('Next month'));

    expect(getRadio(/January 10, today/)).toBeChecked();
  });

  test('the title opens a picker that reaches a day ten years back', async () => {
    const checkIns = [createCheckInWithSeverity('2017-01-20', 9)];
    const { user, services } = await renderApp({ path: '/history', journal: { checkIns } });
    services.dateTimePicker.nextValue = new Date(2017, 0, 20, 23, 30);

    await user.press(getButton('January 2027, go to a date'));

    expect(getRadio('Friday, January 20, 2017, severity 9 of 16')).toBeChecked();
  });

  test('Go to today returns from another month', async () => {
    const { user } = await renderApp({ path: '/history' });
    await user.press(getButton('Previous month'));

    await user.press(getButton('Go to today'));

    expect(getRadio(/January 10, today/)).toBeChecked();
  });
});

describe('the chosen day', () => {
  test('lists its check-in, sessions and coping runs', async () => {
    await openDay({
      checkIns: [createCheckInWithSeverity(DATE, 10, { triggerIds: ['crowds'] })],
      sessions: [createSession({ startedAt: `${DATE}T15:10:00-08:00` })],
      copingRuns: [createCopingRun({ toolId: 'five-senses', startedAt: `${DATE}T18:45:00-08:00` })],
    });

    expect(getButton(/^Check-in · Severity 10 of 16.*Crowds/s)).toBeOnTheScreen();
    expect(getButton(/3:10 PM · Vape/)).toBeOnTheScreen();
    expect(screen.getByText('Five senses')).toBeOnTheScreen();
  });

  test('a missed day can be added', async () => {
    const { user } = await openDay();

    await user.press(getButton(/^Add a check-in/));
    await completeCheckIn(user, { ratings: [2, 1, 3, 0] });

    expect(getRadio('Tuesday, January 5, severity 6 of 16')).toBeChecked();
  });

  test('an old draft can be finished', async () => {
    const { user } = await openDay({ checkIns: [createCheckIn({ date: DATE, status: 'draft' })] });

    await user.press(getButton(/^Finish this check-in/));
    await user.press(getButton('Finish'));

    expect(checkInStore.getData()).toMatchObject([{ date: DATE, status: 'complete' }]);
  });

  test('an edit shows in the calendar', async () => {
    const { user } = await openDay({ checkIns: [createCheckInWithSeverity(DATE, 4)] });

    await user.press(getButton(/^Check-in · Severity/));
    await user.press(getButton(/^Intrusion,/));
    await rateClusters(user, [4]);
    await user.press(getButton('Done'));

    expect(getRadio('Tuesday, January 5, severity 7 of 16')).toBeOnTheScreen();
  });

  test('a session added to it starts on that day', async () => {
    const { user } = await openDay();

    await user.press(getButton('Log a session'));

    expect(getButton(/^Started, .*Jan(uary)? 5/)).toBeOnTheScreen();
  });

  test('deleting a check-in keeps that day’s sessions', async () => {
    const { user, restartApp } = await openDay({
      checkIns: [createCheckIn({ date: DATE })],
      sessions: [createSession({ startedAt: `${DATE}T15:10:00-08:00` })],
    });

    await user.press(getButton('Delete check-in'));
    await user.press(getButton('Delete check-in'));
    await restartApp();

    expect(checkInStore.getData()).toHaveLength(0);
    expect(sessionStore.getData()).toHaveLength(1);
  });

  test('Cancel keeps the check-in', async () => {
    const { user } = await openDay({ checkIns: [createCheckIn({ date: DATE })] });

    await user.press(getButton('Delete check-in'));
    await user.press(getButton('Cancel'));

    expect(checkInStore.getData()).toHaveLength(1);
  });
});
