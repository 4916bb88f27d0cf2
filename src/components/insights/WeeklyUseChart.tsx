import type { ReactElement } from 'react';
import { Bar, Line, Scatter } from 'victory-native';

import { useTheme } from '@/src/hooks/useTheme';
import { toDayIndex } from '@/src/lib/dates/dayIndex';
import { getCountAxisMax, type Axis } from '@/src/lib/insights/chartAxes';
import type { UsePeriod } from '@/src/lib/insights/computeWeeklyUse';
import { MAX_SEVERITY } from '@/src/types/checkIn';

import { SeverityChart } from './SeverityChart';

const BAR_CORNERS = { topLeft: 3, topRight: 3 };
const MAX_BAR_WIDTH = 32;
/** The share of a period's width that its bar fills. */
const BAR_FILL_RATIO = 0.6;

type Props = { label: string; periods: UsePeriod[]; dateAxis: Axis };

export function WeeklyUseChart({ label, periods, dateAxis }: Props): ReactElement {
  const { colors } = useTheme();
  const maxSessionsPerWeek = getCountAxisMax(periods.map((period) => period.sessionsPerWeek));
  const data = periods.map(({ startDate, endDate, sessionsPerWeek, meanSeverity }) => ({
    x: (toDayIndex(startDate) + toDayIndex(endDate)) / 2,
    severity: meanSeverity,
    secondary: (sessionsPerWeek / maxSessionsPerWeek) * MAX_SEVERITY,
  }));

  return (
    <SeverityChart
      label={label}
      data={data}
      xAxis={dateAxis}
      secondaryAxis={{
        title: 'Sessions a week',
        formatTick: (position) => String((position / MAX_SEVERITY) * maxSessionsPerWeek),
      }}
    >
      {({ points, chartBounds }) => (
        <>
          <Bar
            points={points.secondary}
            chartBounds={chartBounds}
            barWidth={Math.min(
              MAX_BAR_WIDTH,
              ((chartBounds.right - chartBounds.left) / periods.length) * BAR_FILL_RATIO,
            )}
            roundedCorners={BAR_CORNERS}
            color={colors.chart}
          />
          {/* The wider stroke in the card's color separates the line from the bars behind it. */}
          <Line points={points.severity} strokeWidth={5.5} color={colors.surface} />
          <Scatter points={points.severity} radius={4.5} color={colors.surface} />
          <Line points={points.severity} strokeWidth={2.5} color={colors.caution} />
          <Scatter points={points.severity} radius={3} color={colors.caution} />
        </>
      )}
    </SeverityChart>
  );
}
