import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { checkInStore } from '@/src/stores/checkInStore';
import {
  completeCheckIn,
  rateClusters,
  selectAnswer,
  waitForStep,
} from '@/test/support/checkInFlow';
import { TODAY } from '@/test/support/factories';
import { getButton, getRadio } from '@/test/support/queries';
import {
  advanceTime,
  openLink,
  pressAndroidBack,
  renderApp,
  suspendAppUntil,
} from '@/test/support/renderApp';

import { expectStep, resumeDraft, startCheckIn, TRIGGERS_STEP } from './checkInSetup';

describe('drafts', () => {
  test('check 2: Resume after a force-quit opens step 3 with the earlier values', async () => {
    const { user, restartApp } = await startCheckIn();
    await rateClusters(user, [2, 1]);

    await restartApp();
    await user.press(getButton('Resume check-in'));

    expectStep(3);
    await user.press(getButton('Back'));
    expect(getRadio(/^A little/)).toBeChecked();
    await user.press(getButton('Back'));
    expect(getRadio(/^Moderately/)).toBeChecked();
  });

  test('a force-quit right after a selection resumes at the next step', async () => {
    const { user, restartApp } = await startCheckIn();
    await user.press(getRadio(/^Moderately/));

    await restartApp();
    await user.press(getButton('Resume check-in'));

    expectStep(2);
  });

  test('a typed note survives a force-quit', async () => {
    const { user, restartApp } = await resumeDraft({ step: TRIGGERS_STEP });
    await user.type(screen.getByLabelText(/^In your own words/), 'Fireworks');

    await restartApp();
    await user.press(getButton('Resume check-in'));

    expect(screen.getByLabelText(/^In your own words/)).toHaveDisplayValue('Fireworks');
  });

  test('a failed write is not called saved', async () => {
    const { user } = await startCheckIn({ fakeOptions: { storage: 'write-error' } });

    await rateClusters(user, [2]);

    expect(screen.queryByText('Saved as you go')).not.toBeOnTheScreen();
  });

  test('Home does not call a draft saved after a failed write', async () => {
    const { user } = await startCheckIn({ fakeOptions: { storage: 'write-error' } });
    await rateClusters(user, [2]);

    await user.press(getButton('Close'));

    expect(screen.getByText('Step 2 of 8. Not saved yet.')).toBeOnTheScreen();
  });

  test('closing without an answer stores no draft', async () => {
    const { user } = await startCheckIn();

    await user.press(getButton('Close'));

    expect(screen.getByText('No check-in today')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  test('12 taps from Home store a whole check-in with a trigger', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Start check-in'));
    await rateClusters(user, [2, 1, 3, 0]);
    await selectAnswer(user, 'Low');
    await user.press(getRadio('5 hours'));
    await user.press(getRadio('Poor'));
    await user.press(getButton('Next'));
    await user.press(screen.getByRole('checkbox', { name: 'Crowds' }));
    await user.press(getButton('Next'));
    await user.press(getButton('Finish'));

    expect(checkInStore.getData()).toMatchObject([
      {
        date: TODAY,
        status: 'complete',
        intrusion: 2,
        avoidance: 1,
        moodThinking: 3,
        alertness: 0,
        mood: 2,
        sleepHours: 5,
        sleepQuality: 2,
        triggerIds: ['crowds'],
      },
    ]);
  });

  test.each([0, 250])('a second tap after %i ms answers nothing', async (delayMs) => {
    const { user } = await startCheckIn();
    await user.press(getRadio(/^Moderately/));
    await advanceTime(delayMs);
    await user.pressWithoutWaiting(getRadio(/^Quite a bit/));
    await waitForStep();

    expectStep(2);
    expect(checkInStore.getData()).toMatchObject([{ intrusion: 2, avoidance: null }]);
  });

  test('a double tap on Next does not finish from Review', async () => {
    const { user } = await resumeDraft({ step: TRIGGERS_STEP });

    await user.press(getButton('Next'));
    await user.pressWithoutWaiting(getButton('Finish'));

    expect(checkInStore.getData()).toMatchObject([{ status: 'draft' }]);
  });

  test('a selection does not advance with a screen reader on', async () => {
    const { user } = await startCheckIn({ fakeOptions: { screenReader: 'on' } });

    await rateClusters(user, [2]);

    expectStep(1);
  });

  test('a new step is announced', async () => {
    const { user, services } = await startCheckIn({ fakeOptions: { screenReader: 'on' } });
    await rateClusters(user, [2]);

    await user.press(getButton('Next'));

    expect(services.screenReader.announcements.at(-1)).toMatch(/^Step 2 of 8\. How much/);
  });

  test('Next on an unrated cluster asks for an answer', async () => {
    const { user } = await startCheckIn();

    await user.press(getButton('Next'));

    expect(screen.getByText('Pick the closest answer to go on.')).toBeOnTheScreen();
    expectStep(1);
  });

  if (Platform.OS === 'android') {
    test('the back button shows the previous step', async () => {
      await resumeDraft({ step: 2 });

      await pressAndroidBack();

      expectStep(2);
    });
  }
});

describe('midnight', () => {
  const BEFORE_MIDNIGHT = '2027-01-10T23:59:00-08:00';

  test.each([
    ['Home', () => startCheckIn({ now: BEFORE_MIDNIGHT })],
    ['a link', () => renderApp({ now: BEFORE_MIDNIGHT, path: '/check-in' })],
  ])('a check-in opened from %s completes the day it was started for', async (_, openCheckIn) => {
    const { user } = await openCheckIn();
    await advanceTime(120_000);

    await completeCheckIn(user);

    expect(checkInStore.getData()).toMatchObject([{ date: '2027-01-10', status: 'complete' }]);
  });

  test('Home offers the new day after a check-in that crossed midnight', async () => {
    const { user } = await startCheckIn({ now: BEFORE_MIDNIGHT });
    await advanceTime(120_000);

    await completeCheckIn(user);

    expect(screen.getByText('No check-in today')).toBeOnTheScreen();
  });

  test('a check-in left open overnight names its day', async () => {
    await startCheckIn();

    await suspendAppUntil('2027-01-11T07:00:00-08:00');

    expect(screen.getByText('Check-in for Jan 10')).toBeOnTheScreen();
  });

  test('a link opens the new day in place of a check-in left open overnight', async () => {
    await resumeDraft({ step: 2 });
    await suspendAppUntil('2027-01-11T20:00:00-08:00');

    await openLink('/check-in');

    expectStep(1);
  });
});
