import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

import { StackScreen } from './StackScreen';

/**
 * One of several views that replace each other within a route. `onExit` also handles Android's
 * back button and the iOS back swipe; the route's first view omits it.
 */
export function SubScreen(props: ComponentProps<typeof StackScreen>): ReactElement {
  const { title, onExit } = props;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useAndroidBack(() => onExit?.(), isFocused && onExit !== undefined);
  // Any action other than the back swipe, such as a deep link, removes the route.
  usePreventRemove(onExit !== undefined, ({ data: { action } }) => {
    if (action.type === 'POP') onExit?.();
    else navigation.dispatch(action);
  });
  useAnnouncement(title);

  return (
    <View collapsable={false} onAccessibilityEscape={onExit} className="flex-1">
      <StackScreen {...props} />
    </View>
  );
}
