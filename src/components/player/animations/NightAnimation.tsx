import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';
import type { Scene } from '@/src/types/copingTool';

import type { AnimationProps } from './animationProps';
import { computeLoopProgress, computeOscillation } from './oscillation';
import { SCENE_DRAWINGS, STARS_PATH, type SceneShape } from './sceneShapes';

const TWINKLE_PERIOD_MS = 10_000;
const MAX_DIMMING_OPACITY = 0.55;
const STAR_SHAPES: SceneShape[] = [{ path: STARS_PATH, color: 'info' }];

function ShapeLayer({ size, shapes }: { size: number; shapes: SceneShape[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {shapes.map(({ path, color, opacity }) => (
        <Path key={path} d={path} fill={colors[color]} fillOpacity={opacity} />
      ))}
    </Svg>
  );
}

/** A still picture of `scene`, for the choice between scenes. */
export function ScenePreview({ size, scene }: { size: number; scene: Scene }): ReactElement {
  const { background, precipitation, foreground } = SCENE_DRAWINGS[scene];
  const particles: SceneShape = { path: precipitation?.path ?? STARS_PATH, color: 'info' };
  return (
    <View aria-hidden className="overflow-hidden rounded-tile bg-info-container">
      <ShapeLayer size={size} shapes={[...background, particles, ...foreground]} />
    </View>
  );
}

/** A night scene that dims as `level` falls. Its stars twinkle, or its snow or rain falls slowly. */
export function NightAnimation({
  size,
  motion,
  scene,
}: AnimationProps & { scene: Scene }): ReactElement {
  const { colors } = useTheme();
  const { timeMs, level } = motion;
  const { background, precipitation, foreground } = SCENE_DRAWINGS[scene];
  const fallPeriodMs = precipitation?.periodMs;
  const particles: SceneShape[] = precipitation
    ? [{ path: precipitation.path, color: 'info', opacity: 0.5 }]
    : STAR_SHAPES;

  const particleStyle = useAnimatedStyle(() =>
    fallPeriodMs
      ? {
          transform: [{ translateY: size * (computeLoopProgress(timeMs.get(), fallPeriodMs) - 1) }],
        }
      : { opacity: 0.8 - 0.5 * computeOscillation(timeMs.get(), TWINKLE_PERIOD_MS) },
  );
  const dimmingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(level.get(), [0, 1], [MAX_DIMMING_OPACITY, 0]),
  }));

  return (
    <View className="flex-1 overflow-hidden rounded-full bg-info-container">
      <ShapeLayer size={size} shapes={background} />
      <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, particleStyle]}>
        <ShapeLayer size={size} shapes={particles} />
        {precipitation && <ShapeLayer size={size} shapes={particles} />}
      </Animated.View>
      <View className="absolute inset-0">
        <ShapeLayer size={size} shapes={foreground} />
      </View>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, dimmingStyle]}
      />
    </View>
  );
}
