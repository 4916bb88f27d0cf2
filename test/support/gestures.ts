import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';

import { getButton } from './queries';
import { advanceTime } from './renderApp';

/** Sends the event of an iOS back swipe, which depends on whether the top route prevents removal. */
export async function swipeBack() {
  const topRoute = screen.UNSAFE_root.findAll(({ props }) => props.onNativeDismissCancelled).at(-1);
  const eventName = topRoute.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topRoute, eventName, { nativeEvent: { dismissCount: 1 } });
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

/** Presses each button in turn, and waits long enough that the next press is not a double tap. */
export async function pressButtons(user, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(getButton(name));
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
  }
}
