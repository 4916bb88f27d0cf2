import { CLUSTER_RATING_LABELS } from '@/src/constants/checkInSteps';
import { TRANSITION_DURATION_MS } from '@/src/constants/theme';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';

import { getButton, getRadio } from './queries';
import { advanceTime } from './renderApp';

/** Waits until the next step is shown and accepts touches. */
export async function waitForStep() {
  await advanceTime(TRANSITION_DURATION_MS);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

/** Presses a button that opens a step, and waits for that step. */
export async function pressStepButton(user, name: string | RegExp) {
  await user.press(getButton(name));
  await waitForStep();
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
  await waitForStep();
  await rateClusters(user, ratings);
  await selectAnswer(user, mood);
  await selectAnswer(user, '7 hours');
  await selectAnswer(user, 'Fair');
  await pressStepButton(user, 'Next');
  await pressStepButton(user, 'Next');
  await pressStepButton(user, 'Finish');
}
