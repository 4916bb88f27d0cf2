import { CLUSTER_RATING_LABELS } from '@/src/constants/checkInSteps';
import { TRANSITION_DURATION_MS } from '@/src/constants/theme';

import { getButton, getRadio } from './queries';
import { advanceTime } from './renderApp';

/** Waits until the step that follows a selection is shown. */
export async function waitForStep() {
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function selectAnswer(user, name: string | RegExp) {
  await user.press(getRadio(name));
  await waitForStep();
}

/** Answers one cluster step for each of `ratings`. */
export async function rateClusters(user, ratings: number[]) {
  for (const rating of ratings) {
    await selectAnswer(user, new RegExp(`^${CLUSTER_RATING_LABELS[rating]},`));
  }
}

/** Answers an open check-in from its first step, and presses Finish. */
export async function completeCheckIn(user, { ratings = [1, 1, 1, 1], mood = 'Okay' } = {}) {
  await rateClusters(user, ratings);
  await selectAnswer(user, mood);
  await selectAnswer(user, '7 hours');
  await selectAnswer(user, 'Fair');
  await user.press(getButton('Next'));
  await user.press(getButton('Next'));
  await user.press(getButton('Finish'));
}
