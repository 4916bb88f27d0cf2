import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { usePlayerStore } from '@/src/stores/playerStore';
import { createBreak, createSession } from '@/test/support/factories';
import { pressButtons } from '@/test/support/gestures';
import { getButton, getRadio, queryButton } from '@/test/support/queries';
import { pressAndroidBack, renderApp, suspendAppUntil } from '@/test/support/renderApp';

import { DAY_FOUR_BREAK, renderBreaks } from './toleranceBreakSetup';

function getDay(name) {
  return screen.getByRole('checkbox', { name });
}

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

  test('a future start counts down', async () => {
    const { user, services } = await renderBreaks();
    services.dateTimePicker.nextValue = new Date(2027, 0, 13, 23, 30);

    await pressButtons(user, 'Plan a break', /^Start date/, 'Schedule break');

    expect(screen.getByText('Starts in 3 days')).toBeOnTheScreen();
  });

  test('a break that has not started offers no check', async () => {
    await renderBreaks(createBreak({ startDate: '2027-01-13', checkedDays: [] }));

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
  test('the check of a past day survives a restart', async () => {
    const { user, restartApp } = await renderBreaks(DAY_FOUR_BREAK);

    await user.press(getDay('Yesterday'));
    await restartApp('/break');

    expect(getDay('Yesterday')).toBeChecked();
  });

  test('a past day can be unchecked', async () => {
    const { user } = await renderBreaks(DAY_FOUR_BREAK);

    await user.press(getDay('Thursday, January 7'));

    expect(screen.getByText('0/7')).toBeOnTheScreen();
  });

  test('a double tap on a day leaves it checked', async () => {
    const { user } = await renderBreaks(DAY_FOUR_BREAK);

    await user.press(getDay('Yesterday'));
    await user.press(getDay('Yesterday'));

    expect(getDay('Yesterday')).toBeChecked();
  });

  test('a future day cannot be checked', async () => {
    await renderBreaks(DAY_FOUR_BREAK);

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
    await renderApp({ path: '/coping', journal: { breaks: [DAY_FOUR_BREAK] } });

    expect(getButton('Tolerance break, Day 4 · 1 of 7 days checked')).toBeOnTheScreen();
  });

  test('the day number is right after a change to daylight saving time', async () => {
    await renderBreaks(createBreak({ startDate: '2027-03-13' }));

    await suspendAppUntil('2027-03-15T00:05:00-07:00');

    expect(screen.getByText('Day 3')).toBeOnTheScreen();
  });

  test('Home shows its progress, which missed days and a session do not reduce', async () => {
    await renderApp({ journal: { breaks: [DAY_FOUR_BREAK], sessions: [createSession()] } });

    expect(getButton('Tolerance break, Day 4 · 1 of 7 days checked')).toBeOnTheScreen();
  });

  test('Craving opens urge surfing with a prompt that differs from the last', async () => {
    const { user } = await renderBreaks(DAY_FOUR_BREAK);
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
