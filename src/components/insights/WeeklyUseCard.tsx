import type { ReactElement } from 'react';

import { ChartCard } from '@/src/components/ui/ChartCard';
import { DAYS_PER_WEEK } from '@/src/constants/time';
import { useDateAxis } from '@/src/hooks/useDateAxis';
import type { RangeRecords } from '@/src/hooks/useRangeRecords';
import { createTrailingRange } from '@/src/lib/dates/dayIndex';
import type { Insights } from '@/src/lib/insights/computeInsights';
import { computeWeeklyUse } from '@/src/lib/insights/computeWeeklyUse';
import { describeUsePeriods, describeWeeklyUse } from '@/src/lib/insights/describeInsights';
import { MIN_USE_WEEK_COUNT } from '@/src/lib/insights/evidence';
import { getTrackedRange } from '@/src/lib/insights/selectRecords';
import { formatBucketMean } from '@/src/lib/insights/weekBuckets';

import { WeeklyUseChart } from './WeeklyUseChart';

type Props = { insights: Insights; records: RangeRecords };

export function WeeklyUseCard({ insights, records }: Props): ReactElement {
  const { checkIns, sessions, range } = records;
  const weeklyUse = computeWeeklyUse(insights, getTrackedRange(checkIns, sessions, range));
  const { periods, weekCount, periodWeekCount } = weeklyUse;
  const hasChart = weekCount >= MIN_USE_WEEK_COUNT;
  const dateAxis = useDateAxis(createTrailingRange(range.endDate, weekCount * DAYS_PER_WEEK));

  return (
    <ChartCard
      title="Use over time"
      summary={describeWeeklyUse(weeklyUse)}
      legend={[
        hasChart && {
          marker: 'cautionLine',
          label: `${formatBucketMean(periodWeekCount)} severity`,
        },
        hasChart && { marker: 'bar', label: 'Sessions a week' },
      ]}
    >
      {hasChart && (
        <WeeklyUseChart
          label={`Chart of sessions and severity over time. ${describeUsePeriods(periods)}`}
          periods={periods}
          dateAxis={dateAxis}
        />
      )}
    </ChartCard>
  );
}
