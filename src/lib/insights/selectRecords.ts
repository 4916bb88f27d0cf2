import { getSeverity } from '@/src/lib/checkIns/severity';
import { isDateInRange, toDayIndex } from '@/src/lib/dates/dayIndex';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Session } from '@/src/types/session';

/** A day that has a complete check-in. */
export type RatedDay = { date: string; dayIndex: number; severity: number; checkIn: CheckIn };

/** Returns the days of `range` that have a complete check-in, in ascending order. */
export function selectRatedDays(checkIns: CheckIn[], range: DateRange): RatedDay[] {
  const days: RatedDay[] = [];
  for (const checkIn of checkIns) {
    const { date } = checkIn;
    const severity = isDateInRange(date, range) ? getSeverity(checkIn) : null;
    if (severity !== null) days.push({ date, dayIndex: toDayIndex(date), severity, checkIn });
  }
  return days.sort((first, second) => first.dayIndex - second.dayIndex);
}

/** Returns the sessions whose local start date is in `range`, in their given order. */
export function selectSessions(sessions: Session[], range: DateRange): Session[] {
  // A timestamp sorts after its own date, so most older sessions fail the first, cheaper test.
  return sessions.filter(
    ({ startedAt }) => startedAt >= range.startDate && getTimestampDate(startedAt) <= range.endDate,
  );
}

/** Returns the date of the earliest complete check-in or session, or `maxDate` if none precedes it. */
export function findFirstRecordDate(
  checkIns: CheckIn[],
  sessions: Session[],
  maxDate: string,
): string {
  let firstDate = maxDate;
  for (const { date, status } of checkIns) {
    if (date < firstDate && status === 'complete') firstDate = date;
  }
  for (const { startedAt } of sessions) {
    if (startedAt < firstDate) firstDate = getTimestampDate(startedAt);
  }
  return firstDate;
}
