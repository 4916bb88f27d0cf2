import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';

import { advanceTime } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getRadio(name: string | RegExp) {
  return screen.getByRole('radio', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

/** Presses a button of the open dialog, which ignores touches for a moment after it appears. */
export async function pressDialogButton(user, name: string | RegExp) {
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  await user.press(getButton(name));
}
