import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { checkInStore } from '@/src/stores/checkInStore';
import {
  completeCheckIn,
  rateClusters,
  selectAnswer,
  waitForStep,
} from '@/test/support/checkInFlow';
import { createCheckIn, NOW, TODAY } from '@/test/support/factories';
import { getButton, getRadio } from '@/test/support/queries';
import {
  advanceTime,
  openLink,
  pressAndroidBack,
  renderApp,
  suspendAppUntil,
} from '@/test/support/renderApp';

const SUPPORT_TITLE = 'That sounds like a hard stretch';
const SLEEP_STEP = 5;
const TRIGGERS_STEP = 6;

async function startCheckIn(options = {}) {
  const app = await renderApp(options);
  await app.user.press(getButton('Start check-in'));
  return app;
}

async function resumeDraft(overrides, journal = {}) {
  const checkIns = [createCheckIn({ status: 'draft', ...overrides })];
  const app = await renderApp({ journal: { checkIns, ...journal } });
  await app.user.press(getButton('Resume check-in'));
  return app;
}

async function editCheckIn(overrides = {}) {
  const app = await renderApp({ journal: { checkIns: [createCheckIn(overrides)] } });
  await app.user.press(getButton('Edit check-in'));
  return app;
}

function expectStep(stepNumber: number) {
  expect(screen.getByRole('progressbar', { name: `Step ${stepNumber} of 8` })).toBeOnTheScreen();
}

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

  test('closing without an answer stores no draft', async () => {
    const { user } = await startCheckIn();

    await user.press(getButton('Close'));

    expect(screen.getByText('No check-in today')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  test('a whole check-in with a trigger takes 12 taps from Home', async () => {
    const { user } = await renderApp();
    const pressSpy = jest.spyOn(user, 'press');

    await user.press(getButton('Start check-in'));
    await rateClusters(user, [2, 1, 3, 0]);
    await selectAnswer(user, 'Low');
    await user.press(getRadio('5 hours'));
    await user.press(getRadio('Poor'));
    await user.press(getButton('Next'));
    await user.press(screen.getByRole('checkbox', { name: 'Crowds' }));
    await user.press(getButton('Next'));
    await user.press(getButton('Finish'));

    expect(pressSpy).toHaveBeenCalledTimes(12);
    expect(screen.getByText('Check-in done')).toBeOnTheScreen();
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

  test('mood and sleep can be left unanswered', async () => {
    const { user } = await startCheckIn();
    await rateClusters(user, [0, 0, 0, 0]);

    for (const name of ['Next', 'Next', 'Next', 'Finish']) await user.press(getButton(name));

    expect(checkInStore.getData()).toMatchObject([
      { status: 'complete', mood: null, sleepHours: null, sleepQuality: null },
    ]);
  });

  if (Platform.OS === 'android') {
    test('the back button shows the previous step', async () => {
      await resumeDraft({ step: 2 });

      await pressAndroidBack();

      expectStep(2);
    });
  }
});

describe('sleep and triggers', () => {
  test.each([
    ['Half an hour more', 6.5],
    ['Half an hour less', 5.5],
  ])('%s turns 6 hours into %d', async (name, sleepHours) => {
    const { user } = await resumeDraft({ step: SLEEP_STEP, sleepHours: 6 });

    await user.press(getButton(name));

    expect(checkInStore.getData()).toMatchObject([{ sleepHours }]);
  });

  test.each([
    ['Half an hour less', 0],
    ['Half an hour more', 16],
  ])('%s is disabled at %i hours', async (name, sleepHours) => {
    await resumeDraft({ step: SLEEP_STEP, sleepHours });

    expect(getButton(name)).toBeDisabled();
  });

  test('a half-hour adjustment is announced', async () => {
    const { user, services } = await resumeDraft({ step: SLEEP_STEP, sleepHours: 6 });

    await user.press(getButton('Half an hour more'));

    expect(services.screenReader.announcements.at(-1)).toBe('6.5 hours');
  });

  test('Had nightmares stays on after a double tap', async () => {
    const { user } = await resumeDraft({ step: SLEEP_STEP });

    await user.press(screen.getByRole('switch', { name: 'Had nightmares' }));
    await user.pressWithoutWaiting(screen.getByRole('switch', { name: 'Had nightmares' }));

    expect(checkInStore.getData()).toMatchObject([{ hadNightmares: true }]);
  });

  test('an archived trigger is listed only if the check-in has it', async () => {
    const archivedFields = { custom: true, archived: true, createdAt: NOW, updatedAt: NOW };
    const triggers = [
      { ...archivedFields, id: 'fireworks', label: 'Fireworks' },
      { ...archivedFields, id: 'storms', label: 'Storms' },
    ];

    await resumeDraft({ step: TRIGGERS_STEP, triggerIds: ['storms'] }, { triggers });

    expect(screen.getByRole('checkbox', { name: 'Storms' })).toBeChecked();
    expect(screen.queryByRole('checkbox', { name: 'Fireworks' })).not.toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a row of Review opens its step, and the answer leads back to Review', async () => {
    const { user } = await editCheckIn();

    await user.press(getButton('Avoidance, A little'));
    await rateClusters(user, [4]);

    expect(getButton('Avoidance, Extremely')).toBeOnTheScreen();
  });

  test('a complete check-in stays complete when an edit is interrupted', async () => {
    const { user, restartApp } = await editCheckIn();
    await user.press(getButton(/^Sleep,/));
    await user.press(getRadio('4 hours'));

    await restartApp();

    expect(checkInStore.getData()).toMatchObject([{ status: 'complete', sleepHours: 4 }]);
  });

  test('a link edits the existing check-in, so that the date has only one', async () => {
    const { user } = await startCheckIn();
    await completeCheckIn(user);

    await openLink('/check-in');
    await waitForStep();
    await user.press(getButton(/^Intrusion,/));
    await rateClusters(user, [3]);

    expect(checkInStore.getData()).toMatchObject([{ date: TODAY, intrusion: 3 }]);
  });

  test('a check-in that is deleted while open returns to the first step', async () => {
    const { user } = await editCheckIn();
    await openLink('/history');
    await user.press(getButton('Delete check-in'));
    await user.press(getButton('Delete check-in'));

    await user.press(getButton('Back'));

    expectStep(1);
  });

  test('Finish leads to Home when a link opened the check-in from another tab', async () => {
    const { user } = await renderApp({ path: '/settings' });
    await openLink('/check-in');

    await completeCheckIn(user);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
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

describe('the support offer', () => {
  test('follows a check-in finished with the lowest mood', async () => {
    const { user } = await startCheckIn();

    await completeCheckIn(user, { mood: 'Very low' });

    expect(screen.getByText(SUPPORT_TITLE)).toBeOnTheScreen();
  });

  test('follows a check-in abandoned after the lowest mood', async () => {
    const { user } = await resumeDraft({ step: 4, mood: null });
    await selectAnswer(user, 'Very low');

    await user.press(getButton('Close'));

    expect(screen.getByText(SUPPORT_TITLE)).toBeOnTheScreen();
  });

  test('does not follow any other mood', async () => {
    const { user } = await startCheckIn();

    await completeCheckIn(user, { mood: 'Low' });

    expect(screen.queryByText(SUPPORT_TITLE)).not.toBeOnTheScreen();
  });
});
