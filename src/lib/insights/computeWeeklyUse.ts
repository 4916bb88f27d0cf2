import { DAYS_PER_WEEK } from '@/src/constants/time';
import { groupBy } from '@/src/lib/collections/groupBy';
import {
  addDaysToDate,
  countRangeDays,
  createTrailingRange,
  toDayIndex,
} from '@/src/lib/dates/dayIndex';
import type { DateRange } from '@/src/types/common';

import type { Insights } from './computeInsights';
import { summarizeDays } from './dayGroups';
import { getBucketWeekCount } from './weekBuckets';

const MAX_PERIOD_COUNT = 26;

export interface UsePeriod extends DateRange {
  sessionCount: number;
  sessionsPerWeek: number;
  /** Null if the period has no complete check-in. */
  meanSeverity: number | null;
}

export type WeeklyUse = {
  /** The whole weeks covered. */
  weekCount: number;
  /** The weeks in one period: 1, or more in a long range. The first period can be shorter. */
  periodWeekCount: number;
  /** Consecutive and in ascending order. The last one ends with the range. */
  periods: UsePeriod[];
};

/**
 * Returns sessions per week beside mean severity, in at most `maxPeriodCount` periods. Weeks are
 * counted back from the end of `trackedRange`, a result of `getTrackedRange`. A partial first week
 * is left out, like the time before the journal's first record, because it would read as less use.
 */
export function computeWeeklyUse(
  { days, sessionDays }: Pick<Insights, 'days' | 'sessionDays'>,
  trackedRange: DateRange,
  maxPeriodCount = MAX_PERIOD_COUNT,
): WeeklyUse {
  const { endDate } = trackedRange;
  const weekCount = Math.floor(countRangeDays(trackedRange) / DAYS_PER_WEEK);
  if (weekCount < 1) return { weekCount: 0, periodWeekCount: 1, periods: [] };

  const coveredDayCount = weekCount * DAYS_PER_WEEK;
  const periodWeekCount = getBucketWeekCount(coveredDayCount, maxPeriodCount);
  const endDayIndex = toDayIndex(endDate);
  const groupByPeriod = <Day extends { dayIndex: number }>(items: Day[]): Map<number, Day[]> =>
    groupBy(
      items.filter(({ dayIndex }) => endDayIndex - dayIndex < coveredDayCount),
      ({ dayIndex }) => Math.floor((endDayIndex - dayIndex) / (periodWeekCount * DAYS_PER_WEEK)),
    );
  const daysByPeriod = groupByPeriod(days);
  const sessionDaysByPeriod = groupByPeriod(sessionDays);

  const periods = Array.from({ length: Math.ceil(weekCount / periodWeekCount) }, (_, index) => {
    const laterWeekCount = index * periodWeekCount;
    const ownWeekCount = Math.min(periodWeekCount, weekCount - laterWeekCount);
    const periodEndDate = addDaysToDate(endDate, -laterWeekCount * DAYS_PER_WEEK);
    const sessionCount =
      sessionDaysByPeriod.get(index)?.reduce((sum, day) => sum + day.sessionCount, 0) ?? 0;
    return {
      ...createTrailingRange(periodEndDate, ownWeekCount * DAYS_PER_WEEK),
      sessionCount,
      sessionsPerWeek: sessionCount / ownWeekCount,
      meanSeverity: summarizeDays(daysByPeriod.get(index) ?? []).meanSeverity,
    };
  });
  return { weekCount, periodWeekCount, periods: periods.reverse() };
}
