import type { ReactElement } from 'react';
import { Scatter } from 'victory-native';

import { ChartCard } from '@/src/components/ui/ChartCard';
import { useTheme } from '@/src/hooks/useTheme';
import type { Axis } from '@/src/lib/insights/chartAxes';
import type { SleepInsights } from '@/src/lib/insights/computeSleep';
import { describeSleep } from '@/src/lib/insights/describeInsights';
import { getCorrelationEvidence } from '@/src/lib/insights/evidence';

import { SeverityChart } from './SeverityChart';

const SLEEP_QUALITY_AXIS: Axis = { domain: [0.5, 5.5], ticks: [1, 2, 3, 4, 5], formatTick: String };
const MAX_RADIUS = 7;
const MIN_RADIUS = 1.5;
/** A marker has the maximum radius at this many days, or at the highest count if that is more. */
const MIN_FULL_SIZE_DAY_COUNT = 5;

export function SleepCard({ sleep }: { sleep: SleepInsights }): ReactElement {
  const { colors } = useTheme();
  const { sleepPoints, sleepDayCount, sleepCorrelation } = sleep;
  const maxDayCount = Math.max(0, ...sleepPoints.map(({ dayCount }) => dayCount));

  // The area of a marker is proportional to its number of days.
  function getRadius(sleepQuality: unknown, severity: unknown): number {
    const point = sleepPoints.find(
      (other) => other.sleepQuality === sleepQuality && other.severity === severity,
    );
    const share = (point?.dayCount ?? 0) / Math.max(maxDayCount, MIN_FULL_SIZE_DAY_COUNT);
    return Math.max(MIN_RADIUS, MAX_RADIUS * Math.sqrt(share));
  }

  return (
    <ChartCard
      title="Sleep and symptoms"
      summary={describeSleep(sleep)}
      isEarly={sleepCorrelation !== null && getCorrelationEvidence(sleepDayCount) === 'early'}
      legend={[maxDayCount > 1 && { marker: 'dot', label: 'Larger means more days' }]}
    >
      {sleepPoints.length > 0 && (
        <SeverityChart
          label="Scatter chart of severity, 0 to 16, against sleep quality, 1 to 5"
          data={sleepPoints.map(({ sleepQuality, severity }) => ({
            x: sleepQuality,
            severity,
            secondary: null,
          }))}
          xAxis={SLEEP_QUALITY_AXIS}
          xTitle="Sleep quality, worst to best"
        >
          {({ points }) => (
            <Scatter
              points={points.severity}
              radius={({ xValue, yValue }) => getRadius(xValue, yValue)}
              color={colors.chart}
            />
          )}
        </SeverityChart>
      )}
    </ChartCard>
  );
}
