import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { createBreak, createCheckInWithSeverity, NOW } from '@/test/support/factories';
import { pressButtons, swipeBack } from '@/test/support/gestures';
import { getButton, getHeading, queryButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

import { DAY_FOUR_BREAK, renderBreaks } from './toleranceBreakSetup';

const ENDED_BREAK = createBreak({ startDate: '2027-01-01', status: 'ended', endedAt: NOW });

describe('finishing', () => {
  test.each(['Break complete', 'Your tolerance may be lower now'])(
    'the last check shows "%s"',
    async (text) => {
      const { user } = await renderBreaks({ ...DAY_FOUR_BREAK, goalDays: 2 });

      await pressButtons(user, 'Check off today');

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('the last check can be undone', async () => {
    const { user } = await renderBreaks({ ...DAY_FOUR_BREAK, goalDays: 2 });

    await pressButtons(user, 'Check off today', 'Undo last check');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('End keeps the break in the history', async () => {
    const { user } = await renderBreaks(DAY_FOUR_BREAK);

    await pressButtons(user, 'Break options', /^End,/, 'End break', 'Done', /^Past breaks/);

    expect(getButton('Jan 7 to Jan 10, 2027, Ended · 1 of 7 days checked')).toBeOnTheScreen();
  });

  test('End mentions lower tolerance after days that were never checked', async () => {
    const { user } = await renderBreaks({ ...DAY_FOUR_BREAK, checkedDays: [] });

    await pressButtons(user, 'Break options', /^End,/, 'End break');

    expect(screen.getByText('Your tolerance may be lower now')).toBeOnTheScreen();
  });

  test('End on the first day, with no check, does not mention tolerance', async () => {
    const { user } = await renderBreaks(createBreak({ startDate: '2027-01-10', checkedDays: [] }));

    await pressButtons(user, 'Break options', /^End,/, 'End break');

    expect(screen.queryByText('Your tolerance may be lower now')).not.toBeOnTheScreen();
  });

  test('Reset starts the same goal today', async () => {
    const { user } = await renderBreaks({ ...DAY_FOUR_BREAK, goalDays: 14 });

    await pressButtons(user, 'Break options', /^Reset,/, 'Reset break');

    expect(screen.getByText('0/14')).toBeOnTheScreen();
    expect(getHeading('Day 1')).toBeOnTheScreen();
  });

  test('Reset keeps the old break in the history', async () => {
    const { user } = await renderBreaks(DAY_FOUR_BREAK);

    await pressButtons(user, 'Break options', /^Reset,/, 'Reset break');

    expect(getButton('Past breaks, 1 break')).toBeOnTheScreen();
  });

  test.each([/^End,/, /^Reset,/])('declining %s changes nothing', async (actionName) => {
    const { user } = await renderBreaks(DAY_FOUR_BREAK);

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
      journal: { breaks: [ENDED_BREAK], checkIns },
    });

    await pressButtons(user, /^Past breaks/, /^Jan 1 to/);

    expect(screen.getByLabelText('Before: 4.2, from 5 check-ins')).toBeOnTheScreen();
    expect(screen.getByLabelText('During: 9.0, from 6 check-ins')).toBeOnTheScreen();
  });

  test('says how many check-ins the means need', async () => {
    const { user } = await renderBreaks(ENDED_BREAK);

    await pressButtons(user, /^Past breaks/, /^Jan 1 to/);

    expect(screen.getByText(/need 5 check-ins on each side/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('a back swipe returns to the history', async () => {
      const { user } = await renderBreaks(ENDED_BREAK);
      await pressButtons(user, /^Past breaks/, /^Jan 1 to/);

      await swipeBack();

      expect(getHeading('Past breaks')).toBeOnTheScreen();
    });
  }

  test('can be deleted', async () => {
    const { user } = await renderBreaks(ENDED_BREAK);

    await pressButtons(user, /^Past breaks/, /^Jan 1 to/, 'Delete this break', 'Delete break');

    expect(getButton('Plan a break')).toBeOnTheScreen();
    expect(queryButton(/^Past breaks/)).not.toBeOnTheScreen();
  });
});
