import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/src/constants/theme';

import { Text } from './Text';

type Props = { title: string; isVisible: boolean };

/** The bar that fades in over a scroll view once its large title has scrolled away. */
export function CollapsedTitle({ title, isVisible }: Props): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));

  return (
    <View aria-hidden className="pointer-events-none absolute left-0 right-0 top-0">
      <Animated.View style={fadeStyle}>
        {isVisible && (
          <View className="min-h-11 items-center justify-center border-b border-border bg-background px-5">
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
          </View>
        )}
      </Animated.View>
    </View>
  );
}
