import { useRef } from 'react';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';

/** Wraps the handler of a control that stays mounted, so that a double tap calls it once. */
export function useSinglePress(onPress: () => void): () => void {
  const lastPressMs = useRef(-Infinity);
  return () => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastPressMs.current) < DOUBLE_TAP_WINDOW_MS) return;
    lastPressMs.current = nowMs;
    onPress();
  };
}
