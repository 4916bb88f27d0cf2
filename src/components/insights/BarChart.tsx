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
const LABEL_MARGIN = LABEL_GAP + BAR_THICKNESS + ROW_GAP;

type Props = {
  bars: { label: string; value: number; valueLabel: string }[];
  maxValue: number;
  axisTitle: string;
};

/**
 * Horizontal bars on one canvas. The labels above them are native text, so that they wrap, scale
 * and reach a screen reader. Each bar is positioned from the measured heights of the labels.
 */
export function BarChart({ bars, maxValue, axisTitle }: Props): ReactElement {
  const { colors } = useTheme();
  const axisStyle = useChartAxisStyle();
  const [heightByLabel, setHeightByLabel] = useState<Record<string, number>>({});

  function recordLabelHeight(label: string, event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    setHeightByLabel((current) => ({ ...current, [label]: height }));
  }

  function alignWithRows(points: PointsArray): PointsArray {
    const labelHeights = bars.map(
      ({ label }) => heightByLabel[label] ?? TYPE_SCALE.body.lineHeight,
    );
    return points.map((point, index) => {
      const rowBottom = labelHeights
        .slice(0, index + 1)
        .reduce((sum, height) => sum + height + LABEL_MARGIN, 0);
      return { ...point, y: rowBottom - ROW_GAP - BAR_THICKNESS / 2 };
    });
  }

  return (
    <View className="gap-0.5">
      <View style={{ paddingBottom: AXIS_HEIGHT }}>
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
        {bars.map(({ label, valueLabel }) => (
          <View
            key={label}
            style={{ marginBottom: LABEL_MARGIN }}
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
