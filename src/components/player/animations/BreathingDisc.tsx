import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import type { ColorRole } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import type { AnimationProps } from './animationProps';
import { DiscNumber } from './DiscNumber';
import { ScalingCircle } from './ScalingCircle';

const CIRCLES = [
  { diameterRatio: 1, minScale: 0.6, opacity: 0.1 },
  { diameterRatio: 0.83, minScale: 0.63, opacity: 0.2 },
  { diameterRatio: 0.65, minScale: 0.68, opacity: 1 },
];
const DIM_OPACITY_FACTOR = 0.3;

type Props = AnimationProps & { remainingSeconds: number; color: ColorRole; isDim: boolean };

/** Grows on the inhalation and shrinks on the exhalation, around the seconds left in the phase. */
export function BreathingDisc({
  size,
  cue,
  motion,
  remainingSeconds,
  color,
  isDim,
}: Props): ReactElement {
  const { colors } = useTheme();
  const labelColor = isDim ? 'foreground' : 'onPrimary';

  return (
    <View className="flex-1 items-center justify-center">
      {CIRCLES.map(({ diameterRatio, minScale, opacity }) => (
        <ScalingCircle
          key={diameterRatio}
          diameter={size * diameterRatio}
          minScale={minScale}
          level={motion.level}
          color={colors[color]}
          opacity={isDim ? opacity * DIM_OPACITY_FACTOR : opacity}
        />
      ))}
      {cue.breathPhase ? (
        <DiscNumber value={remainingSeconds} size={size} color={labelColor} />
      ) : (
        <Icon name="square-outline" size={size * 0.18} color={labelColor} />
      )}
    </View>
  );
}
