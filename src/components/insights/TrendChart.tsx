import { Group, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Line, Scatter } from 'victory-native';

import { useTheme } from '@/src/hooks/useTheme';
import { toDayIndex } from '@/src/lib/dates/dayIndex';
import type { Axis } from '@/src/lib/insights/chartAxes';
import type { PlottedTrend } from '@/src/lib/insights/downsampleTrend';
import type { DateRange } from '@/src/types/common';
import { MAX_SEVERITY } from '@/src/types/checkIn';

import { SeverityChart, type SeverityDatum } from './SeverityChart';

/** Above this many points, markers of the regular size overlap. */
const MAX_SPARSE_POINT_COUNT = 45;
const MIN_BAND_WIDTH = 2;

type Props = { label: string; trend: PlottedTrend; dateAxis: Axis; breakRanges: DateRange[] };

/** Puts a datum without values before each later segment, which breaks the line there. */
function toChartData({ segments }: PlottedTrend): SeverityDatum[] {
  return segments.flatMap((segment, segmentIndex) =>
    segment.flatMap(({ dayIndex, severity, movingAverage }, pointIndex) => {
      const datum = { x: dayIndex, severity, secondary: movingAverage };
      const followsGap = segmentIndex > 0 && pointIndex === 0;
      return followsGap ? [{ x: dayIndex - 1, severity: null, secondary: null }, datum] : [datum];
    }),
  );
}

/** The line is the moving average of daily points. Longer buckets are averages, and it joins them. */
export function TrendChart({ label, trend, dateAxis, breakRanges }: Props): ReactElement {
  const { colors } = useTheme();
  const data = toChartData(trend);
  const isDaily = trend.bucketDayCount === 1;
  const isSparse = data.length <= MAX_SPARSE_POINT_COUNT;

  return (
    <SeverityChart label={label} data={data} xAxis={dateAxis}>
      {({ points, xScale, yScale }) => (
        <>
          {breakRanges.map(({ startDate, endDate }, index) => {
            const x = xScale(toDayIndex(startDate) - 0.5);
            const width = Math.max(MIN_BAND_WIDTH, xScale(toDayIndex(endDate) + 0.5) - x);
            const y = yScale(MAX_SEVERITY);
            return (
              <Group key={index} color={colors.info}>
                <Rect x={x} y={y} width={width} height={yScale(0) - y} opacity={0.14} />
                <Rect x={x} y={y} width={width} height={2} />
              </Group>
            );
          })}
          <Scatter
            points={points.severity}
            radius={isSparse ? 3 : 1.75}
            style="stroke"
            strokeWidth={isSparse ? 1.5 : 1}
            color={colors.chart}
          />
          <Line
            points={isDaily ? points.secondary : points.severity}
            curveType="monotoneX"
            strokeWidth={2.5}
            strokeCap="round"
            color={colors.primary}
          />
        </>
      )}
    </SeverityChart>
  );
}
