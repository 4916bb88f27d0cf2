import { fromDayIndex, toDayIndex } from '@/src/lib/dates/dayIndex';
import { formatFullDate, formatShortDate } from '@/src/lib/dates/formatDates';
import type { DateRange } from '@/src/types/common';

const MIN_DATE_AXIS_DAY_COUNT = 7;
const MAX_YEARLESS_DAY_COUNT = 300;
const COUNT_AXIS_INTERVAL_COUNT = 4;
const MIN_WIDE_TICK_VALUE = 1000;
const ROUND_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8, 10];

export type Axis = {
  domain: [number, number];
  ticks: number[];
  formatTick: (value: number) => string;
};

/** Returns a function that gives `Jan 10`, or `Jan 2027` if `dayCount` approaches a year. */
export function getDateTickFormatter(dayCount: number): (date: string) => string {
  if (dayCount <= MAX_YEARLESS_DAY_COUNT) return formatShortDate;
  return (date) => formatFullDate(date).replace(/ \d+,/, '');
}

/** Returns an axis in day indexes that ends with `range` and spans at least a week. */
export function createDateAxis(range: DateRange, today: string): Axis {
  const endIndex = toDayIndex(range.endDate);
  const startIndex = Math.min(toDayIndex(range.startDate), endIndex - MIN_DATE_AXIS_DAY_COUNT + 1);
  const formatDate = getDateTickFormatter(endIndex - startIndex + 1);

  return {
    domain: [startIndex - 0.5, endIndex + 0.5],
    ticks: [startIndex, Math.round((startIndex + endIndex) / 2), endIndex],
    formatTick(dayIndex) {
      const date = fromDayIndex(dayIndex);
      return date === today ? 'Today' : formatDate(date);
    },
  };
}

/** Returns five evenly spaced ticks from 0 to `maxValue`. */
export function listTicks(maxValue: number): number[] {
  return Array.from(
    { length: COUNT_AXIS_INTERVAL_COUNT + 1 },
    (_, index) => (index * maxValue) / COUNT_AXIS_INTERVAL_COUNT,
  );
}

/** Returns `listTicks`, or every second one where five labels would overlap on a narrow phone. */
export function listHorizontalTicks(maxValue: number): number[] {
  const step = maxValue >= MIN_WIDE_TICK_VALUE ? 2 : 1;
  return listTicks(maxValue).filter((_, index) => index % step === 0);
}

/** Returns the smallest axis maximum that covers `counts` and gives `listTicks` round integers. */
export function getCountAxisMax(counts: number[]): number {
  const minInterval = Math.max(1, ...counts.map((count) => count / COUNT_AXIS_INTERVAL_COUNT));
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const multiplier = ROUND_MULTIPLIERS.find((value) => value * magnitude >= minInterval) ?? 10;
  return multiplier * magnitude * COUNT_AXIS_INTERVAL_COUNT;
}
