import type { RatedDay } from './selectRecords';

export const MOVING_AVERAGE_DAY_COUNT = 7;

export type TrendPoint = { date: string; severity: number; movingAverage: number };

/**
 * Returns one point for each of `days`, which must be in ascending order. `movingAverage` is the
 * mean of the rated days among the 7 calendar days that end on `date`: a missed day is not a zero.
 */
export function computeTrend(days: RatedDay[]): TrendPoint[] {
  const windowDays: RatedDay[] = [];
  let severitySum = 0;
  return days.map((day) => {
    windowDays.push(day);
    severitySum += day.severity;
    while (windowDays[0] && windowDays[0].dayIndex <= day.dayIndex - MOVING_AVERAGE_DAY_COUNT) {
      severitySum -= windowDays[0].severity;
      windowDays.shift();
    }
    return {
      date: day.date,
      severity: day.severity,
      movingAverage: severitySum / windowDays.length,
    };
  });
}
