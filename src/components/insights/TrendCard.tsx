import type { ReactElement } from 'react';

import { ChartCard } from '@/src/components/ui/ChartCard';
import { DAYS_PER_WEEK } from '@/src/constants/time';
import { useDateAxis } from '@/src/hooks/useDateAxis';
import { countRangeDays } from '@/src/lib/dates/dayIndex';
import { formatFullDate, formatShortDate } from '@/src/lib/dates/formatDates';
import { listBreakRanges } from '@/src/lib/insights/breakRanges';
import type { Insights } from '@/src/lib/insights/computeInsights';
import { describeTrend, formatMean } from '@/src/lib/insights/describeInsights';
import { downsampleTrend } from '@/src/lib/insights/downsampleTrend';
import { formatBucketMean } from '@/src/lib/insights/weekBuckets';
import { formatInteger } from '@/src/lib/text/formatNumbers';
import { useBreaks } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import type { DateRange } from '@/src/types/common';

import { StatisticRow } from './StatisticRow';
import { TrendChart } from './TrendChart';

/** A range of up to half a year is drawn day by day, and a longer one in buckets of weeks. */
const MAX_DAILY_POINT_COUNT = 183;
const MAX_BUCKET_COUNT = 60;

type Props = { insights: Insights; range: DateRange };

export function TrendCard({ insights, range }: Props): ReactElement | null {
  const today = useToday();
  const breakRanges = listBreakRanges(useBreaks(), range, today);
  const dateAxis = useDateAxis(range);
  const { trend, meanSeverity } = insights;
  const latest = trend.at(-1);
  if (!latest) return null;

  const dayCount = countRangeDays(range);
  const isDaily = dayCount <= MAX_DAILY_POINT_COUNT;
  const plottedTrend = downsampleTrend(trend, range, isDaily ? dayCount : MAX_BUCKET_COUNT);
  const bucketWeekCount = plottedTrend.bucketDayCount / DAYS_PER_WEEK;
  const statistics = [
    {
      label: latest.date === today ? 'Today' : formatShortDate(latest.date),
      value: String(latest.severity),
    },
    { label: 'Average', value: formatMean(meanSeverity) },
    {
      label: 'Days logged',
      value: `${formatInteger(trend.length)} of ${formatInteger(dayCount)}`,
    },
  ];

  return (
    <ChartCard
      title="Symptom severity"
      summary={describeTrend(trend, today)}
      legend={[
        isDaily && { marker: 'ring', label: 'Daily' },
        { marker: 'line', label: isDaily ? '7-day average' : formatBucketMean(bucketWeekCount) },
        breakRanges.length > 0 && { marker: 'band', label: 'Tolerance break' },
      ]}
      footer={<StatisticRow statistics={statistics} />}
    >
      <TrendChart
        label={`Chart of severity, 0 to 16, from ${formatFullDate(range.startDate)} to today`}
        trend={plottedTrend}
        dateAxis={dateAxis}
        breakRanges={breakRanges}
      />
    </ChartCard>
  );
}
