import type { DateRange } from '@/src/types/common';

const MS_PER_DAY = 86_400_000;

/**
 * Returns the number of days from 1970-01-01 to the date in the first ten characters of `date`.
 * The arithmetic is in UTC, so time zones and DST have no effect.
 */
export function toDayIndex(date: string): number {
  return Date.parse(date.slice(0, 10)) / MS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): string {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return toDayIndex(endDate) - toDayIndex(startDate) + 1;
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function createTrailingRange(endDate: string, dayCount: number): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}
