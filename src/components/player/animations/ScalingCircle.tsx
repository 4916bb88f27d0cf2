import type { ReactElement } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

type Props = {
  /** The diameter at a `level` of 1. */
  diameter: number;
  /** The scale at a `level` of 0. */
  minScale: number;
  level: DerivedValue<number>;
  color: string;
  opacity: number;
};

/** Centered by a parent that centers its children. */
export function ScalingCircle({ diameter, minScale, level, color, opacity }: Props): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(level.get(), [0, 1], [minScale, 1]) }],
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          backgroundColor: color,
          opacity,
        },
        scaleStyle,
      ]}
    />
  );
}
