import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/src/constants/theme';

const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS);

type Props = { style?: ViewStyle; children: ReactNode };

/** Fades in on mount. Give it a `key` that changes with its content. */
export function FadeInView({ style, children }: Props): ReactElement {
  return (
    <Animated.View entering={FADE_IN} style={style}>
      {children}
    </Animated.View>
  );
}
