import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

const WAVE_PATHS = [
  'M0 34C40 14 80 26 130 32C190 39 220 0 275 2C310 3 335 14 350 22V100H0Z',
  'M0 58C50 36 100 44 150 56C210 70 250 70 290 54C315 45 335 44 350 48V100H0Z',
  'M0 80C50 66 90 72 140 76C200 80 240 62 290 66C315 68 335 72 350 76V100H0Z',
];

type Props = {
  color?: ColorRole;
  /** The opacity of each of the three waves. */
  opacity?: number;
  /** The share of the parent's height that the waves cover. */
  height?: `${number}%`;
};

/** The app's motif, along the bottom of a parent that has `overflow-hidden`. */
export function Waves({ color = 'primary', opacity = 0.2, height = '55%' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 left-0 right-0"
      style={{ height }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 350 100" preserveAspectRatio="none">
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors[color]} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}
