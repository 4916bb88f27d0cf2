import { DAYS_PER_WEEK } from '@/src/constants/time';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { getDayNumber } from './breakProgress';

export type BreakWeek = { dates: string[]; firstDayNumber: number; lastDayNumber: number };

/** An active break runs past its goal until enough days are checked. */
function countListedDays({ startDate, goalDays }: ToleranceBreak, today: string): number {
  return Math.max(goalDays, getDayNumber(startDate, today));
}

export function countBreakWeeks(activeBreak: ToleranceBreak, today: string): number {
  return Math.ceil(countListedDays(activeBreak, today) / DAYS_PER_WEEK);
}

/** Weeks count from `startDate`, whatever its weekday. The result is 0 before the start. */
export function getCurrentWeekIndex(startDate: string, today: string): number {
  return Math.max(Math.floor((getDayNumber(startDate, today) - 1) / DAYS_PER_WEEK), 0);
}

/** The last week of a break can have fewer than 7 dates. */
export function getBreakWeek(
  activeBreak: ToleranceBreak,
  weekIndex: number,
  today: string,
): BreakWeek {
  const dayOffset = weekIndex * DAYS_PER_WEEK;
  const dayCount = Math.min(DAYS_PER_WEEK, countListedDays(activeBreak, today) - dayOffset);
  return {
    dates: Array.from({ length: dayCount }, (_, index) =>
      addDaysToDate(activeBreak.startDate, dayOffset + index),
    ),
    firstDayNumber: dayOffset + 1,
    lastDayNumber: dayOffset + dayCount,
  };
}
