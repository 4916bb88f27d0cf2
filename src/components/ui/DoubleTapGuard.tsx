import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';

/**
 * Intercepts every touch on its parent for `DOUBLE_TAP_WINDOW_MS` after mount, so that the second
 * tap of a double tap does not activate content that has just appeared. Render it as the last
 * child, and change its `key` to restart it. For a control that stays, see `useSinglePress`.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View aria-hidden collapsable={false} className="absolute inset-0" /> : null;
}
