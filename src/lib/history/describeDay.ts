import { formatSeverity } from '@/src/lib/checkIns/formatAnswers';
import { getSeverity } from '@/src/lib/checkIns/severity';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { formatCount } from '@/src/lib/text/formatNumbers';
import type { CheckIn } from '@/src/types/checkIn';

import type { DayEntries } from './groupEntriesByDate';

/** Says in words what the calendar cell of `date` shows by its tint, border and dot. */
export function describeDay(date: string, entries: DayEntries, today: string): string {
  const sessionCount = entries.sessions.length;
  return [
    formatWeekdayDate(date, today),
    date === today && 'today',
    date <= today && describeCheckIn(entries.checkIn),
    sessionCount > 0 && formatCount(sessionCount, 'session'),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeCheckIn(checkIn: CheckIn | undefined): string {
  if (!checkIn) return 'no check-in';
  const severity = getSeverity(checkIn);
  return severity === null ? 'unfinished check-in' : formatSeverity(severity).toLowerCase();
}
