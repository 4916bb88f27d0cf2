import { mean } from 'simple-statistics';

import { addDaysToDate, countRangeDays, createTrailingRange } from '@/src/lib/dates/dayIndex';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { findFirstRecordDate } from '@/src/lib/insights/selectRecords';
import { DAYS_PER_WEEK } from '@/src/lib/insights/weekBuckets';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Session } from '@/src/types/session';

const COMPARISON_DAY_COUNT = 14;

/** Returns the part of `range` from the first of the records on. Earlier days say nothing. */
export function getTrackedRange(
  checkIns: CheckIn[],
  sessions: Session[],
  range: DateRange,
): DateRange {
  const firstDate = findFirstRecordDate(checkIns, sessions, range.endDate);
  return firstDate > range.startDate ? { ...range, startDate: firstDate } : range;
}

/** Returns the first and the last two weeks of `range`, or null if they would overlap. */
export function getComparisonRanges(range: DateRange): [DateRange, DateRange] | null {
  if (countRangeDays(range) < 2 * COMPARISON_DAY_COUNT) return null;
  return [
    { ...range, endDate: addDaysToDate(range.startDate, COMPARISON_DAY_COUNT - 1) },
    createTrailingRange(range.endDate, COMPARISON_DAY_COUNT),
  ];
}

/** Returns the mean of the answered `values`, or null if there are none. */
export function computeAnsweredMean(values: (number | null)[]): number | null {
  const answeredValues = values.filter((value) => value !== null);
  return answeredValues.length > 0 ? mean(answeredValues) : null;
}

/** `daysPerWeek` is null for a `range` shorter than a week. `sessions` must lie within `range`. */
export function computeUseFrequency(
  sessions: Session[],
  range: DateRange,
): { useDayCount: number; daysPerWeek: number | null } {
  const useDayCount = new Set(sessions.map(({ startedAt }) => getTimestampDate(startedAt))).size;
  const weekCount = countRangeDays(range) / DAYS_PER_WEEK;
  return { useDayCount, daysPerWeek: weekCount >= 1 ? useDayCount / weekCount : null };
}
