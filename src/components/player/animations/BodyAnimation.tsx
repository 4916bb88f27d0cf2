import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';

import type { AnimationProps } from './animationProps';
import { BODY_PATH, BODY_VIEW_BOX, REGIONS_BY_AREA } from './bodyShape';

const MIN_HIGHLIGHT_OPACITY = 0.4;

/** A body outline. The current area brightens with attention or tension, and fades on release. */
export function BodyAnimation({ size, cue, motion }: AnimationProps): ReactElement {
  const { colors } = useTheme();
  const { level } = motion;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(level.get(), [0, 1], [MIN_HIGHLIGHT_OPACITY, 1]),
  }));
  const regions = Object.entries(REGIONS_BY_AREA).find(([area]) => area === cue.focus)?.[1] ?? [];

  return (
    <View className="flex-1 rounded-full bg-surface">
      <Svg width={size} height={size} viewBox={BODY_VIEW_BOX}>
        <Path
          d={BODY_PATH}
          fill={colors.infoContainer}
          stroke={colors.info}
          strokeOpacity={0.6}
          strokeWidth={1}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
        <Svg width={size} height={size} viewBox={BODY_VIEW_BOX}>
          <Defs>
            <ClipPath id="body">
              <Path d={BODY_PATH} />
            </ClipPath>
            <RadialGradient id="highlight">
              <Stop offset={0.5} stopColor={colors.info} stopOpacity={1} />
              <Stop offset={1} stopColor={colors.info} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {regions.map((region) => (
            <Ellipse key={region.cx} {...region} fill="url(#highlight)" opacity={0.16} />
          ))}
          <G clipPath="url(#body)">
            {regions.map((region) => (
              <Ellipse key={region.cx} {...region} fill="url(#highlight)" />
            ))}
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
