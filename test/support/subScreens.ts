import { DOUBLE_TAP_WINDOW_MS } from '@/src/hooks/useDoubleTapGuard';

import { getButton } from './queries';
import { advanceTime, renderApp } from './renderApp';

/** Launches the app on a route whose first view is a `SubScreen`, and waits out its guard. */
export async function renderSubScreen(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  return app;
}

/** Presses each button in turn, and waits out the guard of the view or dialog that it opens. */
export async function pressButtons(user, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await user.press(getButton(name));
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
  }
}
