import { screen } from '@testing-library/react-native';

import { checkInStore } from '@/src/stores/checkInStore';
import {
  completeCheckIn,
  rateClusters,
  selectAnswer,
  waitForStep,
} from '@/test/support/checkInFlow';
import { createCheckIn, NOW, TODAY } from '@/test/support/factories';
import { getButton, getRadio, queryButton } from '@/test/support/queries';
import { openLink, renderApp } from '@/test/support/renderApp';

import {
  expectStep,
  MOOD_STEP,
  resumeDraft,
  SLEEP_STEP,
  startCheckIn,
  TRIGGERS_STEP,
} from './checkInSetup';

const SUPPORT_TITLE = 'That sounds like a hard stretch';

async function editCheckIn(overrides = {}) {
  const app = await renderApp({ journal: { checkIns: [createCheckIn(overrides)] } });
  await app.user.press(getButton('Edit check-in'));
  return app;
}

describe('optional answers', () => {
  test('mood and sleep can be left unanswered', async () => {
    const { user } = await startCheckIn();
    await rateClusters(user, [0, 0, 0, 0]);

    for (const name of ['Next', 'Next', 'Next', 'Finish']) await user.press(getButton(name));

    expect(checkInStore.getData()).toMatchObject([
      { status: 'complete', mood: null, sleepHours: null, sleepQuality: null },
    ]);
  });

  test.each([
    ['Clear answer', MOOD_STEP, { mood: null, sleepHours: 7, sleepQuality: 3 }],
    ['Clear hours slept', SLEEP_STEP, { mood: 3, sleepHours: null, sleepQuality: 3 }],
    ['Clear sleep quality', SLEEP_STEP, { mood: 3, sleepHours: 7, sleepQuality: null }],
  ])('%s removes only its own answer', async (name, step, expectedAnswers) => {
    const { user } = await resumeDraft({ step });

    await user.press(getButton(name));

    expect(checkInStore.getData()).toMatchObject([expectedAnswers]);
  });

  test('Clear is offered only for a question with an answer', async () => {
    await resumeDraft({ step: SLEEP_STEP, sleepHours: 0, sleepQuality: null });

    expect(getButton('Clear hours slept')).toBeEnabled();
    expect(queryButton('Clear sleep quality')).not.toBeOnTheScreen();
  });

  test.each([
    ['the answer', () => getRadio('Poor')],
    ['Clear', () => getButton('Clear sleep quality')],
  ])('a second tap that lands on %s keeps the answer', async (_, getTarget) => {
    const { user } = await resumeDraft({ step: SLEEP_STEP, sleepQuality: null });

    await user.press(getRadio('Poor'));
    await user.pressWithoutWaiting(getTarget());

    expect(getRadio('Poor')).toBeChecked();
  });

  test('a double tap on a row of Review does not clear its answer', async () => {
    const { user } = await editCheckIn();

    await user.press(getButton('Mood, Okay'));
    await user.pressWithoutWaiting(getButton('Clear answer'));

    expect(getRadio('Okay')).toBeChecked();
  });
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

  test('a trigger can be added without leaving the check-in', async () => {
    const { user } = await resumeDraft({ step: TRIGGERS_STEP });

    await user.press(getButton('Edit trigger list'));
    await user.paste(screen.getByLabelText('New trigger'), 'Fireworks');
    await user.press(getButton('Add trigger'));
    await user.press(getButton('Back'));

    expect(screen.getByRole('checkbox', { name: 'Fireworks' })).toBeOnTheScreen();
  });

  test('a checked trigger stays listed when it is archived meanwhile', async () => {
    const { user } = await resumeDraft({ step: TRIGGERS_STEP });
    await user.press(screen.getByRole('checkbox', { name: 'Crowds' }));

    await user.press(getButton('Edit trigger list'));
    await user.press(getButton('Archive Crowds'));
    await user.press(getButton('Back'));

    expect(screen.getByRole('checkbox', { name: 'Crowds' })).toBeChecked();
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

describe('the support offer', () => {
  test('follows a check-in finished with the lowest mood', async () => {
    const { user } = await startCheckIn();

    await completeCheckIn(user, { mood: 'Very low' });

    expect(screen.getByText(SUPPORT_TITLE)).toBeOnTheScreen();
  });

  test('follows a check-in abandoned after the lowest mood', async () => {
    const { user } = await resumeDraft({ step: MOOD_STEP, mood: null });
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
