import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';

import type { AnimationProps } from './animationProps';
import { computeLoopProgress, computeOscillation } from './oscillation';

/** Three periods, each 100 wide, so that a shift by one period loops without a seam. */
const WAVE_PATH = 'M0 8Q25 -4 50 8T100 8T150 8T200 8T250 8T300 8V100H0Z';
const SWELL_PERIOD_MS = 10_000;

/** `offsetX` and `offsetY` are fractions of the animation's size. */
const WAVE_LAYERS = [
  { periodMs: 23_000, offsetX: 0, offsetY: 0, opacity: 0.22 },
  { periodMs: 16_000, offsetX: 0.35, offsetY: 0.08, opacity: 0.3 },
  { periodMs: 11_000, offsetX: 0.7, offsetY: 0.17, opacity: 0.45 },
];

type WaveLayerProps = Omit<AnimationProps, 'cue'> & (typeof WAVE_LAYERS)[number];

function WaveLayer({
  size,
  motion,
  periodMs,
  offsetX,
  offsetY,
  opacity,
}: WaveLayerProps): ReactElement {
  const { colors } = useTheme();
  const { timeMs, level } = motion;
  const positionStyle = useAnimatedStyle(() => {
    const shift = offsetX + computeLoopProgress(timeMs.get(), periodMs);
    const surfaceY = interpolate(level.get(), [0, 1], [0.62, 0.16]);
    const swell = 0.04 * computeOscillation(timeMs.get(), SWELL_PERIOD_MS);
    return {
      transform: [
        { translateX: -size * shift },
        { translateY: size * (surfaceY + offsetY - swell) },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, positionStyle]}>
      <Svg width={size * 3} height={size} viewBox="0 0 300 100">
        <Path d={WAVE_PATH} fill={colors.primary} fillOpacity={opacity} />
      </Svg>
    </Animated.View>
  );
}

/** Water that rises as the script builds toward the crest of the urge, and then falls. */
export function WaveAnimation({ size, motion }: AnimationProps): ReactElement {
  return (
    <View className="flex-1 overflow-hidden rounded-full bg-primary-container">
      {WAVE_LAYERS.map((layer) => (
        <WaveLayer key={layer.periodMs} size={size} motion={motion} {...layer} />
      ))}
    </View>
  );
}
