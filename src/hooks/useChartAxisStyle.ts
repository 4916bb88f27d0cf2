import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useWindowDimensions } from 'react-native';

import { TYPE_SCALE } from '@/src/constants/theme';

import { useTheme } from './useTheme';

/** Above this scale, three date labels overlap on a 320-point screen. */
const MAX_FONT_SCALE = 1.25;

type ChartAxisStyle = {
  /** Null until it has loaded. Skia cannot use the fonts that expo-font registers. */
  font: SkFont | null;
  labelColor: string;
  lineColor: string;
};

/** Returns the properties that every victory-native axis shares. */
export function useChartAxisStyle(): ChartAxisStyle {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const fontSize = TYPE_SCALE.label.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const font = useFont(Figtree_400Regular, fontSize);
  return { font, labelColor: colors.foregroundMuted, lineColor: colors.border };
}
