import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';

/** Intercepts every touch on its parent for `DOUBLE_TAP_WINDOW_MS` after mount. */
export function TouchShield(): ReactElement | null {
  const isGuarding = useDoubleTapGuard();
  return isGuarding ? <View aria-hidden collapsable={false} className="absolute inset-0" /> : null;
}
