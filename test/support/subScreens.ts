import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/hooks/useDoubleTapGuard';

import { getButton } from './queries';
import { advanceTime, renderApp } from './renderApp';

/** Launches the app on a route whose first view is a `SubScreen`, and waits out its guard. */
export async function renderSubScreen(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  return app;
}

/** Sends the event of an iOS back swipe, which depends on whether the top route prevents removal. */
export async function swipeBack() {
  const topRoute = screen.UNSAFE_root.findAll(({ props }) => props.onNativeDismissCancelled).at(-1);
  const eventName = topRoute.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topRoute, eventName, { nativeEvent: { dismissCount: 1 } });
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

/** Presses each button in turn, and waits out the guard of the view or dialog that it opens. */
export async function pressButtons(user, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(getButton(name));
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
  }
}
