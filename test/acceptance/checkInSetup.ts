import { screen } from '@testing-library/react-native';

import { createCheckIn } from '@/test/support/factories';
import { getButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

export const MOOD_STEP = 4;
export const SLEEP_STEP = 5;
export const TRIGGERS_STEP = 6;

export async function startCheckIn(options = {}) {
  const app = await renderApp(options);
  await app.user.press(getButton('Start check-in'));
  return app;
}

export async function resumeDraft(overrides, journal = {}) {
  const checkIns = [createCheckIn({ status: 'draft', ...overrides })];
  const app = await renderApp({ journal: { checkIns, ...journal } });
  await app.user.press(getButton('Resume check-in'));
  return app;
}

export function expectStep(stepNumber: number) {
  expect(screen.getByRole('progressbar', { name: `Step ${stepNumber} of 8` })).toBeOnTheScreen();
}
