import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

import { StackScreen } from './StackScreen';

/**
 * One of several views that replace each other within a route. `onExit` also handles Android's
 * back button; the route's first view omits it. A view appears with no transition, so it ignores
 * the second tap of a double tap.
 */
export function SubScreen(props: ComponentProps<typeof StackScreen>): ReactElement {
  const { title, onExit } = props;
  const isFocused = useIsFocused();
  const isGuarding = useDoubleTapGuard();
  useAndroidBack(() => onExit?.(), isFocused && onExit !== undefined);
  useAnnouncement(title);

  return (
    <View
      // A flattened view would move its native children when the guard lifts.
      collapsable={false}
      onAccessibilityEscape={onExit}
      className={`flex-1 ${isGuarding ? 'pointer-events-none' : 'pointer-events-auto'}`}
    >
      <StackScreen {...props} />
    </View>
  );
}
