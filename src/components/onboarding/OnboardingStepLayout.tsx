import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenLayout, type ScreenLayoutProps } from '@/src/components/ui/ScreenLayout';
import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';

/** Mount it once per step, so that the second tap of a double tap reaches none of its controls. */
export function OnboardingStepLayout(props: ScreenLayoutProps): ReactElement {
  const isGuarding = useDoubleTapGuard();
  return (
    <View
      // A flattened view would move its native children when `isGuarding` changes.
      collapsable={false}
      className={`flex-1 ${isGuarding ? 'pointer-events-none' : 'pointer-events-auto'}`}
    >
      <ScreenLayout {...props} />
    </View>
  );
}
