import { groupBy } from '@/src/lib/collections/groupBy';
import {
  addDaysToDate,
  countRangeDays,
  createTrailingRange,
  toDayIndex,
} from '@/src/lib/dates/dayIndex';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Session } from '@/src/types/session';

import { summarizeDays } from './dayGroups';
import { findFirstRecordDate, selectRatedDays, selectSessions } from './selectRecords';
import { DAYS_PER_WEEK, getBucketWeekCount } from './weekBuckets';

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
 * counted back from the end of `range`. A partial first week, and the time before the journal's
 * first record, are left out, because both would read as less use.
 */
export function computeWeeklyUse(
  checkIns: CheckIn[],
  sessions: Session[],
  range: DateRange,
  maxPeriodCount = MAX_PERIOD_COUNT,
): WeeklyUse {
  const { endDate } = range;
  const firstRecordDate = findFirstRecordDate(checkIns, sessions, endDate);
  const startDate = firstRecordDate > range.startDate ? firstRecordDate : range.startDate;
  const weekCount = Math.floor(countRangeDays({ startDate, endDate }) / DAYS_PER_WEEK);
  if (weekCount < 1) return { weekCount: 0, periodWeekCount: 1, periods: [] };

  const coveredRange = createTrailingRange(endDate, weekCount * DAYS_PER_WEEK);
  const periodWeekCount = getBucketWeekCount(weekCount * DAYS_PER_WEEK, maxPeriodCount);
  const endDayIndex = toDayIndex(endDate);
  const getPeriodIndex = (dayIndex: number): number =>
    Math.floor((endDayIndex - dayIndex) / (periodWeekCount * DAYS_PER_WEEK));
  const daysByPeriod = groupBy(selectRatedDays(checkIns, coveredRange), ({ dayIndex }) =>
    getPeriodIndex(dayIndex),
  );
  const sessionsByPeriod = groupBy(selectSessions(sessions, coveredRange), ({ startedAt }) =>
    getPeriodIndex(toDayIndex(startedAt)),
  );

  const periods = Array.from({ length: Math.ceil(weekCount / periodWeekCount) }, (_, index) => {
    const laterWeekCount = index * periodWeekCount;
    const ownWeekCount = Math.min(periodWeekCount, weekCount - laterWeekCount);
    const periodEndDate = addDaysToDate(endDate, -laterWeekCount * DAYS_PER_WEEK);
    const sessionCount = sessionsByPeriod.get(index)?.length ?? 0;
    return {
      ...createTrailingRange(periodEndDate, ownWeekCount * DAYS_PER_WEEK),
      sessionCount,
      sessionsPerWeek: sessionCount / ownWeekCount,
      meanSeverity: summarizeDays(daysByPeriod.get(index) ?? []).meanSeverity,
    };
  });
  return { weekCount, periodWeekCount, periods: periods.reverse() };
}
