import { getSeverity } from '@/src/lib/checkIns/severity';
import { groupBy } from '@/src/lib/collections/groupBy';
import { addDaysToDate, isDateInRange, toDayIndex } from '@/src/lib/dates/dayIndex';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Session } from '@/src/types/session';

/** A day that has a complete check-in. */
export type RatedDay = { date: string; dayIndex: number; severity: number; checkIn: CheckIn };

/** A day on which at least one session started. */
export type SessionDay = { dayIndex: number; sessionCount: number };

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

/** Returns the sessions whose local start date is in `range`, or all for null, in their given order. */
export function selectSessions(sessions: Session[], range: DateRange | null): Session[] {
  if (!range) return sessions;
  // A timestamp sorts between its own date and the next one, so none needs to be sliced.
  const { startDate } = range;
  const nextDate = addDaysToDate(range.endDate, 1);
  return sessions.filter(({ startedAt }) => startedAt >= startDate && startedAt < nextDate);
}

/** Returns the local start dates of `sessions`, in ascending order. */
export function listSessionDays(sessions: Session[]): SessionDay[] {
  const sessionDays: SessionDay[] = [];
  groupBy(sessions, ({ startedAt }) => getTimestampDate(startedAt)).forEach(({ length }, date) =>
    sessionDays.push({ dayIndex: toDayIndex(date), sessionCount: length }),
  );
  return sessionDays.sort((first, second) => first.dayIndex - second.dayIndex);
}

/** Returns the part of `range` from the first of the records on. Earlier days say nothing. */
export function getTrackedRange(
  checkIns: CheckIn[],
  sessions: Session[],
  range: DateRange,
): DateRange {
  const firstDate = findFirstRecordDate(checkIns, sessions, range.endDate);
  return firstDate > range.startDate ? { ...range, startDate: firstDate } : range;
}

/** Returns the date of the earliest complete check-in or session, or `maxDate` if none precedes it. */
export function findFirstRecordDate(
  checkIns: CheckIn[],
  sessions: Session[],
  maxDate: string,
): string {
  let firstDate = maxDate;
  checkIns.forEach(({ date, status }) => {
    if (date < firstDate && status === 'complete') firstDate = date;
  });
  sessions.forEach(({ startedAt }) => {
    if (startedAt < firstDate) firstDate = getTimestampDate(startedAt);
  });
  return firstDate;
}
