import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { CartesianChart, HorizontalBar, type PointsArray } from 'victory-native';

import { BarLabel } from '@/src/components/ui/BarLabel';
import { Text } from '@/src/components/ui/Text';
import { TYPE_SCALE } from '@/src/constants/theme';
import { useChartAxisStyle } from '@/src/hooks/useChartAxisStyle';
import { useTheme } from '@/src/hooks/useTheme';
import { listHorizontalTicks } from '@/src/lib/insights/chartAxes';
import { formatInteger } from '@/src/lib/text/formatNumbers';

const BAR_THICKNESS = 8;
const BAR_CORNERS = { topLeft: 4, topRight: 4, bottomLeft: 4, bottomRight: 4 };
const LABEL_GAP = 4;
const ROW_GAP = 10;
const AXIS_HEIGHT = 14;

type Props = {
  bars: { label: string; value: number; valueLabel: string }[];
  maxValue: number;
  axisTitle: string;
};

/**
 * Horizontal bars on one canvas. The labels above them are native text, so that they wrap, scale
 * and reach a screen reader. Every row takes the height of the tallest label.
 */
export function BarChart({ bars, maxValue, axisTitle }: Props): ReactElement {
  const { colors } = useTheme();
  const axisStyle = useChartAxisStyle();
  const [heightByLabel, setHeightByLabel] = useState<Record<string, number>>({});
  const labelHeight = Math.max(
    TYPE_SCALE.body.lineHeight,
    ...bars.map(({ label }) => heightByLabel[label] ?? 0),
  );
  const rowHeight = labelHeight + LABEL_GAP + BAR_THICKNESS + ROW_GAP;

  function recordLabelHeight(label: string, event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    setHeightByLabel((current) => ({ ...current, [label]: height }));
  }

  function alignWithRows(points: PointsArray): PointsArray {
    const offset = labelHeight + LABEL_GAP + BAR_THICKNESS / 2;
    return points.map((point, index) => ({ ...point, y: index * rowHeight + offset }));
  }

  return (
    <View className="gap-0.5">
      <View style={{ height: bars.length * rowHeight + AXIS_HEIGHT }}>
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <CartesianChart
            orientation="horizontal"
            data={bars.map(({ value }, index) => ({ index, value, track: maxValue }))}
            xKey="index"
            yKeys={['value', 'track']}
            domain={{ x: [0, maxValue] }}
            xAxis={{
              ...axisStyle,
              tickValues: listHorizontalTicks(maxValue),
              lineWidth: 0,
              formatXLabel: formatInteger,
            }}
            yAxis={[{ tickCount: 0 }]}
          >
            {({ points, chartBounds }) =>
              (['track', 'value'] as const).map((key) => (
                <HorizontalBar
                  key={key}
                  points={alignWithRows(points[key])}
                  chartBounds={chartBounds}
                  barWidth={BAR_THICKNESS}
                  roundedCorners={BAR_CORNERS}
                  color={key === 'track' ? colors.surfaceMuted : colors.chart}
                />
              ))
            }
          </CartesianChart>
        </View>
        {bars.map(({ label, valueLabel }, index) => (
          <View
            key={label}
            className="absolute inset-x-0"
            style={{ bottom: (bars.length - index) * rowHeight + AXIS_HEIGHT - labelHeight }}
            onLayout={(event) => recordLabelHeight(label, event)}
          >
            <BarLabel label={label} valueLabel={valueLabel} />
          </View>
        ))}
      </View>
      <Text variant="label" color="foregroundMuted" className="text-center">
        {axisTitle}
      </Text>
    </View>
  );
}
