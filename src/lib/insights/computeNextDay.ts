import { fromDayIndex, toDayIndex } from '@/src/lib/dates/dayIndex';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { Session } from '@/src/types/session';

import { summarizeDays, type DayGroup } from './dayGroups';
import type { RatedDay } from './selectRecords';

export type NextDayGroups = Record<'afterSession' | 'afterNoSession', DayGroup>;

export type NextDayInsights = {
  nextDay: NextDayGroups;
  /** The day before each day of `nextDay.afterNoSession`. */
  noSessionDates: string[];
};

/** Groups `days` by whether one of `sessions` started on the previous calendar day. */
export function computeNextDay(days: RatedDay[], sessions: Session[]): NextDayInsights {
  const sessionDates = new Set(sessions.map(({ startedAt }) => getTimestampDate(startedAt)));
  const sessionDayIndexes = new Set([...sessionDates].map(toDayIndex));
  const followsSession = ({ dayIndex }: RatedDay): boolean => sessionDayIndexes.has(dayIndex - 1);
  const daysAfterNoSession = days.filter((day) => !followsSession(day));

  return {
    nextDay: {
      afterSession: summarizeDays(days.filter(followsSession)),
      afterNoSession: summarizeDays(daysAfterNoSession),
    },
    noSessionDates: daysAfterNoSession.map(({ dayIndex }) => fromDayIndex(dayIndex - 1)),
  };
}
