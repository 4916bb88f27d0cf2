import { computeMean } from '@/src/lib/collections/computeMean';

import type { RatedDay } from './selectRecords';

export const MOVING_AVERAGE_DAY_COUNT = 7;

export type TrendPoint = { date: string; severity: number; movingAverage: number };

/**
 * Returns one point for each of `days`, which must be in ascending order. `movingAverage` is the
 * mean of the rated days among the 7 calendar days that end on `date`: a missed day is not a zero.
 */
export function computeTrend(days: RatedDay[]): TrendPoint[] {
  let windowDays: RatedDay[] = [];
  return days.map((day) => {
    const minDayIndex = day.dayIndex - MOVING_AVERAGE_DAY_COUNT + 1;
    windowDays = windowDays.filter(({ dayIndex }) => dayIndex >= minDayIndex).concat(day);
    const movingAverage = computeMean(windowDays, ({ severity }) => severity);
    return { date: day.date, severity: day.severity, movingAverage };
  });
}
