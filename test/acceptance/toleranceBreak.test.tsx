import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { usePlayerStore } from '@/src/stores/playerStore';
import {
  createBreak,
  createCheckInWithSeverity,
  createSession,
  NOW,
} from '@/test/support/factories';
import { pressButtons, swipeBack } from '@/test/support/gestures';
import { getButton, getHeading, getRadio, queryButton } from '@/test/support/queries';
import { pressAndroidBack, renderApp, suspendAppUntil } from '@/test/support/renderApp';

const dayFourBreak = createBreak({ startDate: '2027-01-07', checkedDays: ['2027-01-07'] });
const endedBreak = createBreak({ startDate: '2027-01-01', status: 'ended', endedAt: NOW });

const renderBreaks = (...breaks) => renderApp({ path: '/break', journal: { breaks } });
const getDay = (name) => screen.getByRole('checkbox', { name });

test('check 9: a 7-day break that starts today shows 1/7 once today is checked', async () => {
  const { user } = await renderBreaks();
  await pressButtons(user, 'Plan a break');
  await user.press(getRadio('7'));

  await pressButtons(user, 'Start break', 'Check off today');

  expect(screen.getByText('1/7')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '1 of 7 days checked' })).toBeOnTheScreen();
});

describe('planning', () => {
  test('says what to expect before the break starts', async () => {
    const { user } = await renderBreaks();

    await pressButtons(user, 'Plan a break');

    expect(screen.getByText(/can feel like PTSD symptoms/)).toBeOnTheScreen();
  });

  test('a double tap on Plan a break does not start one', async () => {
    const { user } = await renderBreaks();

    await user.press(getButton('Plan a break'));
    await user.pressWithoutWaiting(getButton('Start break'));

    expect(screen.queryByText('Day 1')).not.toBeOnTheScreen();
  });

  test('the goal stops at 90 days', async () => {
    const { user } = await renderBreaks();
    await pressButtons(user, 'Plan a break');

    await user.press(getRadio('90'));

    expect(getButton('One day more')).toBeDisabled();
  });

  test('a future start counts down and offers no check', async () => {
    const { user, services } = await renderBreaks();
    services.dateTimePicker.nextValue = new Date(2027, 0, 13, 23, 30);

    await pressButtons(user, 'Plan a break', /^Start date/, 'Schedule break');

    expect(screen.getByText('Starts in 3 days')).toBeOnTheScreen();
    expect(queryButton('Check off today')).not.toBeOnTheScreen();
  });

  test('a start date out of range shows an error and blocks the start', async () => {
    const { user, services } = await renderBreaks();
    services.dateTimePicker.nextValue = new Date(2026, 0, 10);

    await pressButtons(user, 'Plan a break', /^Start date/);

    expect(screen.getByText('Choose a date within 90 days of today.')).toBeOnTheScreen();
    expect(getButton('Start break')).toBeDisabled();
  });

  if (Platform.OS === 'android') {
    test('the back button returns to the overview', async () => {
      const { user } = await renderBreaks();
      await pressButtons(user, 'Plan a break');

      await pressAndroidBack();

      expect(getButton('Plan a break')).toBeOnTheScreen();
    });
  }
});

describe('an active break', () => {
  test('a past day can be checked, and the check survives a restart', async () => {
    const { user, restartApp } = await renderBreaks(dayFourBreak);

    await user.press(getDay('Yesterday'));
    await restartApp('/break');

    expect(getDay('Yesterday')).toBeChecked();
  });

  test('a past day can be unchecked', async () => {
    const { user } = await renderBreaks(dayFourBreak);

    await user.press(getDay('Thursday, January 7'));

    expect(screen.getByText('0/7')).toBeOnTheScreen();
  });

  test('a double tap on a day leaves it checked', async () => {
    const { user } = await renderBreaks(dayFourBreak);

    await user.press(getDay('Yesterday'));
    await user.press(getDay('Yesterday'));

    expect(getDay('Yesterday')).toBeChecked();
  });

  test('a future day cannot be checked', async () => {
    await renderBreaks(dayFourBreak);

    expect(getDay('Monday, January 11')).toBeDisabled();
  });

  test('the days of an earlier week can be checked', async () => {
    const { user } = await renderBreaks(createBreak({ startDate: '2027-01-01', goalDays: 21 }));
    await user.press(getButton('Previous week'));

    await user.press(getDay('Friday, January 1'));

    expect(screen.getByText('1/21')).toBeOnTheScreen();
  });

  test('paging announces the days of the week shown', async () => {
    const { user, services } = await renderBreaks(
      createBreak({ startDate: '2027-01-01', goalDays: 21 }),
    );

    await user.press(getButton('Previous week'));

    expect(services.screenReader.announcements.filter((text) => text.startsWith('Days'))).toEqual([
      'Days 1 to 7',
    ]);
  });

  test('the Coping tab shows the progress', async () => {
    await renderApp({ path: '/coping', journal: { breaks: [dayFourBreak] } });

    expect(getButton('Tolerance break, Day 4 · 1 of 7 days checked')).toBeOnTheScreen();
  });

  test('the day number is right after a change to daylight saving time', async () => {
    await renderBreaks(createBreak({ startDate: '2027-03-13' }));

    await suspendAppUntil('2027-03-15T00:05:00-07:00');

    expect(screen.getByText('Day 3')).toBeOnTheScreen();
  });

  test('Home shows its progress, which missed days and a session do not reduce', async () => {
    await renderApp({ journal: { breaks: [dayFourBreak], sessions: [createSession()] } });

    expect(getButton('Tolerance break, Day 4 · 1 of 7 days checked')).toBeOnTheScreen();
  });

  test('Craving opens urge surfing with a prompt that differs from the last', async () => {
    const { user } = await renderBreaks(dayFourBreak);
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    await pressButtons(user, /^Having a craving/, 'Close');

    await pressButtons(user, /^Having a craving/);
    randomSpy.mockRestore();

    expect(usePlayerStore.getState().request).toEqual({
      toolId: 'urge-surfing',
      prompt: 'Where do you notice the urge most: chest, stomach, jaw or hands?',
    });
  });
});

describe('finishing', () => {
  test('the last check completes the break and mentions lower tolerance', async () => {
    const { user } = await renderBreaks({ ...dayFourBreak, goalDays: 2 });

    await pressButtons(user, 'Check off today');

    expect(screen.getByText('Break complete')).toBeOnTheScreen();
    expect(screen.getByText('Your tolerance may be lower now')).toBeOnTheScreen();
  });

  test('the last check can be undone', async () => {
    const { user } = await renderBreaks({ ...dayFourBreak, goalDays: 2 });

    await pressButtons(user, 'Check off today', 'Undo last check');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('End keeps the break in the history', async () => {
    const { user } = await renderBreaks(dayFourBreak);

    await pressButtons(user, 'Break options', /^End,/, 'End break', 'Done', /^Past breaks/);

    expect(getButton('Jan 7 to Jan 10, 2027, Ended · 1 of 7 days checked')).toBeOnTheScreen();
  });

  test('End mentions lower tolerance after days that were never checked', async () => {
    const { user } = await renderBreaks({ ...dayFourBreak, checkedDays: [] });

    await pressButtons(user, 'Break options', /^End,/, 'End break');

    expect(screen.getByText('Your tolerance may be lower now')).toBeOnTheScreen();
  });

  test('End on the first day, with no check, does not mention tolerance', async () => {
    const { user } = await renderBreaks(createBreak({ startDate: '2027-01-10', checkedDays: [] }));

    await pressButtons(user, 'Break options', /^End,/, 'End break');

    expect(screen.queryByText('Your tolerance may be lower now')).not.toBeOnTheScreen();
  });

  test('Reset starts again today and keeps the old break', async () => {
    const { user } = await renderBreaks({ ...dayFourBreak, goalDays: 14 });

    await pressButtons(user, 'Break options', /^Reset,/, 'Reset break');

    expect(screen.getByText('0/14')).toBeOnTheScreen();
    expect(getHeading('Day 1')).toBeOnTheScreen();
    expect(getButton('Past breaks, 1 break')).toBeOnTheScreen();
  });

  test.each([/^End,/, /^Reset,/])('declining %s changes nothing', async (actionName) => {
    const { user } = await renderBreaks(dayFourBreak);

    await pressButtons(user, 'Break options', actionName, 'Keep this break', 'Back');

    expect(screen.getByText('1/7')).toBeOnTheScreen();
  });
});

describe('a past break', () => {
  test('shows the means before and during it, with counts', async () => {
    const checkIns = [4, 4, 4, 4, 5, 9, 9, 9, 9, 9, 9].map((severity, index) =>
      createCheckInWithSeverity(addDaysToDate('2026-12-27', index), severity),
    );
    const { user } = await renderApp({
      path: '/break',
      journal: { breaks: [endedBreak], checkIns },
    });

    await pressButtons(user, /^Past breaks/, /^Jan 1 to/);

    expect(screen.getByLabelText('Before: 4.2, from 5 check-ins')).toBeOnTheScreen();
    expect(screen.getByLabelText('During: 9.0, from 6 check-ins')).toBeOnTheScreen();
  });

  test('says how many check-ins the means need', async () => {
    const { user } = await renderBreaks(endedBreak);

    await pressButtons(user, /^Past breaks/, /^Jan 1 to/);

    expect(screen.getByText(/need 5 check-ins on each side/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('a back swipe returns to the history', async () => {
      const { user } = await renderBreaks(endedBreak);
      await pressButtons(user, /^Past breaks/, /^Jan 1 to/);

      await swipeBack();

      expect(getHeading('Past breaks')).toBeOnTheScreen();
    });
  }

  test('can be deleted', async () => {
    const { user } = await renderBreaks(endedBreak);

    await pressButtons(user, /^Past breaks/, /^Jan 1 to/, 'Delete this break', 'Delete break');

    expect(getButton('Plan a break')).toBeOnTheScreen();
    expect(queryButton(/^Past breaks/)).not.toBeOnTheScreen();
  });
});
