import { countRangeDays } from '@/src/lib/dates/dayIndex';
import { formatCount } from '@/src/lib/text/formatNumbers';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

/** Returns 1 on `startDate`, and 0 or less before it. The result can exceed the goal. */
export function getDayNumber(startDate: string, date: string): number {
  return countRangeDays({ startDate, endDate: date });
}

/** Returns true if a day is checked or day 1 has passed, since a user may never check a day. */
export function hasElapsedDays({ checkedDays, startDate }: ToleranceBreak, today: string): boolean {
  return checkedDays.length > 0 || startDate < today;
}

/** Returns the checked days as a share of the goal, from 0 to 1. */
export function getBreakProgress({ checkedDays, goalDays }: ToleranceBreak): number {
  return Math.min(checkedDays.length / goalDays, 1);
}

/** `Day 4`, `Starts tomorrow` or `Starts in 3 days`. */
export function formatBreakDay(startDate: string, today: string): string {
  const dayNumber = getDayNumber(startDate, today);
  if (dayNumber >= 1) return `Day ${dayNumber}`;
  return dayNumber === 0 ? 'Starts tomorrow' : `Starts in ${1 - dayNumber} days`;
}

/** `3 of 7 days checked` */
export function formatCheckedDays({ checkedDays, goalDays }: ToleranceBreak): string {
  return `${checkedDays.length} of ${formatCount(goalDays, 'day')} checked`;
}
