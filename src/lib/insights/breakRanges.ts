import { getBreakRange } from '@/src/lib/breaks/getBreakRange';
import { isDateInRange } from '@/src/lib/dates/dayIndex';
import type { DateRange } from '@/src/types/common';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

/** Returns the days of each break that overlaps `range`, clipped to `range`. */
export function listBreakRanges(
  breaks: ToleranceBreak[],
  range: DateRange,
  today: string,
): DateRange[] {
  return getBreakRanges(breaks, today)
    .map(({ startDate, endDate }) => ({
      startDate: startDate > range.startDate ? startDate : range.startDate,
      endDate: endDate < range.endDate ? endDate : range.endDate,
    }))
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

/** Counts the `dates`, such as `Insights.noSessionDates`, that fall in one of `breaks`. */
export function countDatesInBreaks(
  dates: string[],
  breaks: ToleranceBreak[],
  today: string,
): number {
  const breakRanges = getBreakRanges(breaks, today);
  return dates.filter((date) => breakRanges.some((range) => isDateInRange(date, range))).length;
}

function getBreakRanges(breaks: ToleranceBreak[], today: string): DateRange[] {
  return breaks.flatMap((toleranceBreak) => getBreakRange(toleranceBreak, today) ?? []);
}
