import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/hooks/useTheme';
import { MAX_SEVERITY } from '@/src/types/checkIn';

const ITEM_CLASS = 'flex-row items-center gap-1';
const SWATCH_CLASS = 'h-3 w-3.5 rounded-[4px]';
const LABEL_PROPS = {
  variant: 'label',
  color: 'foregroundMuted',
  maxFontSizeMultiplier: 1.5,
} as const;

/** Hidden from screen readers, since each day's label says the same in words. */
export function CalendarLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-2 pt-2">
      <View className={ITEM_CLASS}>
        <Text {...LABEL_PROPS}>0</Text>
        {colors.severity.map((backgroundColor) => (
          <View key={backgroundColor} className={SWATCH_CLASS} style={{ backgroundColor }} />
        ))}
        <Text {...LABEL_PROPS}>{MAX_SEVERITY} severity</Text>
      </View>
      <View className={ITEM_CLASS}>
        <View className="h-[5px] w-[5px] rounded-full bg-foreground" />
        <Text {...LABEL_PROPS}>session</Text>
      </View>
      <View className={ITEM_CLASS}>
        <View className={`${SWATCH_CLASS} border border-dashed border-outline`} />
        <Text {...LABEL_PROPS}>unfinished</Text>
      </View>
    </View>
  );
}
