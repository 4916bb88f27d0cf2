import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { CheckIn } from '@/src/types/checkIn';
import type { CopingRun } from '@/src/types/copingRun';
import type { Journal } from '@/src/types/journal';
import type { Session } from '@/src/types/session';

export type DayEntries = { checkIn?: CheckIn; sessions: Session[]; copingRuns: CopingRun[] };

export const EMPTY_DAY: DayEntries = { sessions: [], copingRuns: [] };

/** Returns the entries of each date in `month` (`YYYY-MM`) that has any. */
export function groupEntriesByDate(
  { checkIns, sessions, copingRuns }: Pick<Journal, 'checkIns' | 'sessions' | 'copingRuns'>,
  month: string,
): Map<string, DayEntries> {
  const entriesByDate = new Map<string, DayEntries>();

  function getDayEntries(date: string): DayEntries {
    const entries = entriesByDate.get(date) ?? { sessions: [], copingRuns: [] };
    entriesByDate.set(date, entries);
    return entries;
  }

  for (const checkIn of checkIns.filter(({ date }) => date.startsWith(month))) {
    getDayEntries(checkIn.date).checkIn = checkIn;
  }
  for (const session of listStartedInMonth(sessions, month)) {
    getDayEntries(getTimestampDate(session.startedAt)).sessions.push(session);
  }
  for (const copingRun of listStartedInMonth(copingRuns, month)) {
    getDayEntries(getTimestampDate(copingRun.startedAt)).copingRuns.push(copingRun);
  }
  return entriesByDate;
}

/** Returns the sessions and coping runs of a day in one list, earliest first. */
export function listTimedEntries({ sessions, copingRuns }: DayEntries): (Session | CopingRun)[] {
  return [...sessions, ...copingRuns].sort(
    (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
  );
}

function listStartedInMonth<Item extends { startedAt: string }>(
  items: Item[],
  month: string,
): Item[] {
  return items.filter(({ startedAt }) => startedAt.startsWith(month));
}
