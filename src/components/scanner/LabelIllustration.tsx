import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Waves } from '@/src/components/ui/Waves';
import { useTheme } from '@/src/hooks/useTheme';

const VIEWFINDER_CORNERS =
  'M4 28V16A12 12 0 0 1 16 4H28M152 4H164A12 12 0 0 1 176 16V28' +
  'M176 100V112A12 12 0 0 1 164 124H152M28 124H16A12 12 0 0 1 4 112V100';
const TITLE_LINE = 'M38 37H98';
const KEY_LINES = 'M36 59H70M36 75H64M36 91H84';
const VALUE_LINES = 'M120 59H144M126 75H144M124 91H144';

/** A label that fills a viewfinder, over the three waves. */
export function LabelIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="h-[160px] items-center justify-center overflow-hidden rounded-card bg-primary-container"
    >
      <Waves height="48%" />
      <View>
        <Svg width={180} height={128} fill="none" strokeLinecap="round">
          <Rect x={18} y={18} width={144} height={92} rx={10} fill={colors.surface} />
          <Path d={TITLE_LINE} stroke={colors.foregroundSecondary} strokeWidth={9} />
          <Path d={KEY_LINES} stroke={colors.outline} strokeWidth={5} />
          <Path d={VALUE_LINES} stroke={colors.primary} strokeWidth={5} />
          <Path d={VIEWFINDER_CORNERS} stroke={colors.primary} strokeWidth={4} />
        </Svg>
      </View>
    </View>
  );
}
