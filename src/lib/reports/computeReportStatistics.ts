import { DAYS_PER_WEEK } from '@/src/constants/time';
import { computeMean } from '@/src/lib/collections/computeMean';
import { addDaysToDate, countRangeDays, createTrailingRange } from '@/src/lib/dates/dayIndex';
import type { DateRange } from '@/src/types/common';

const COMPARISON_DAY_COUNT = 14;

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
  return answeredValues.length > 0 ? computeMean(answeredValues, (value) => value) : null;
}

/** Returns `dayCount` as a rate per week of `range`, or null if `range` is shorter than a week. */
export function computeDaysPerWeek(dayCount: number, range: DateRange): number | null {
  const weekCount = countRangeDays(range) / DAYS_PER_WEEK;
  return weekCount >= 1 ? dayCount / weekCount : null;
}
