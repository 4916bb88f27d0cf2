import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MARKER_CLASSES = {
  ring: 'h-[8px] w-[8px] rounded-full border-[1.5px] border-chart',
  dot: 'h-[10px] w-[10px] rounded-full bg-chart',
  line: 'h-[3px] w-[16px] rounded-full bg-primary',
  cautionLine: 'h-[3px] w-[16px] rounded-full bg-caution',
  bar: 'h-[12px] w-[10px] rounded-t-[3px] bg-chart',
  band: 'h-[12px] w-[14px] border-t-2 border-info bg-info-container',
};

export type LegendItem = { marker: keyof typeof MARKER_CLASSES; label: string };

export function ChartLegendItem({ marker, label }: LegendItem): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={MARKER_CLASSES[marker]} />
      <Text variant="label" color="foregroundMuted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
