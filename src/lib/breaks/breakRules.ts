import { addDaysToDate, isDateInRange } from '@/src/lib/dates/dayIndex';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { DateRange } from '@/src/types/common';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

const MAX_START_OFFSET_DAYS = 90;

/** Returns the dates on which a new break can start. */
export function getStartDateRange(today: string): DateRange {
  return {
    startDate: addDaysToDate(today, -MAX_START_OFFSET_DAYS),
    endDate: addDaysToDate(today, MAX_START_OFFSET_DAYS),
  };
}

export function getStartDateError(startDate: string, today: string): string | null {
  return isDateInRange(startDate, getStartDateRange(today))
    ? null
    : `Choose a date within ${MAX_START_OFFSET_DAYS} days of today.`;
}

export function isDayCheckable(
  { startDate }: ToleranceBreak,
  date: string,
  today: string,
): boolean {
  return isDateInRange(date, { startDate, endDate: today });
}

export type DayCheck = { date: string; isChecked: boolean };

/**
 * Returns `toleranceBreak` with `date` checked or unchecked at `timestamp`. The status follows the
 * count, so the last check completes the break and removing it makes the break active again.
 * An ended break, and a date before the start or in the future, leave it unchanged.
 */
export function applyDayCheck(
  toleranceBreak: ToleranceBreak,
  { date, isChecked }: DayCheck,
  timestamp: string,
): ToleranceBreak {
  const today = getTimestampDate(timestamp);
  if (toleranceBreak.status === 'ended' || !isDayCheckable(toleranceBreak, date, today)) {
    return toleranceBreak;
  }

  const otherDays = toleranceBreak.checkedDays.filter((checkedDay) => checkedDay !== date);
  const checkedDays = isChecked ? [...otherDays, date].sort() : otherDays;
  const isComplete = checkedDays.length >= toleranceBreak.goalDays;
  return {
    ...toleranceBreak,
    checkedDays,
    status: isComplete ? 'completed' : 'active',
    endedAt: isComplete ? timestamp : null,
    updatedAt: timestamp,
  };
}
