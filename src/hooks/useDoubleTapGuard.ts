import { useEffect, useState } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Returns true for a moment after mount. Content that appears under a finger ignores touches for
 * that long, so that the second tap of a double tap or a tremor does not activate it.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarding;
}
