import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';

/** Covers its parent for a moment, so that a double tap on Close cannot press what lies beneath. */
export function TouchShield(): ReactElement | null {
  const isGuarding = useDoubleTapGuard();
  return isGuarding ? <View aria-hidden collapsable={false} className="absolute inset-0" /> : null;
}
