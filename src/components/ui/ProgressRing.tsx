import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';

import type { ColorRole } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

type Props = {
  /** 0 to 1. */
  progress: number;
  /** Read in place of `children`. */
  label: string;
  size: number;
  thickness: number;
  color?: ColorRole;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  label,
  size,
  thickness,
  color = 'primary',
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={{ width: size, height: size }}>
      <ProgressCircle
        progress={progress}
        size={size}
        thickness={thickness}
        borderWidth={0}
        // A round cap would draw a dot for a progress of 0.
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={colors[color]}
        unfilledColor={colors.surfaceMuted}
      />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
