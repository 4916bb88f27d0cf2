import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CORRELATION_NOTE } from '@/src/constants/labels';

import { Badge } from './Badge';
import { Card } from './Card';
import { ChartLegendItem, type LegendItem } from './ChartLegendItem';
import { Text } from './Text';

type Props = {
  title: string;
  /** The sentence that says what the chart shows. */
  summary: string;
  isEarly?: boolean;
  /** Pass `false` for an absent item. */
  legend?: (LegendItem | false)[];
  /** Shown below the legend. */
  footer?: ReactNode;
  children: ReactNode;
};

export function ChartCard({
  title,
  summary,
  isEarly = false,
  legend = [],
  footer,
  children,
}: Props): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="section" className="max-w-full">
            {title}
          </Text>
          {isEarly && <Badge label="Early" tone="info" />}
        </View>
        <Text variant="caption" color="foregroundSecondary">
          {summary}
        </Text>
      </View>
      {children}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {legend.map((item) => item && <ChartLegendItem key={item.label} {...item} />)}
        <Text variant="label" color="foregroundMuted" className="ml-auto max-w-full">
          {CORRELATION_NOTE}
        </Text>
      </View>
      {footer}
    </Card>
  );
}
