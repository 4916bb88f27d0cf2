import { fromDayIndex } from '@/src/lib/dates/dayIndex';

import { summarizeDays, type DayGroup } from './dayGroups';
import type { RatedDay, SessionDay } from './selectRecords';

export type NextDayGroups = Record<'afterSession' | 'afterNoSession', DayGroup>;

export type NextDayInsights = {
  nextDay: NextDayGroups;
  /** The day before each day of `nextDay.afterNoSession`. */
  noSessionDates: string[];
};

/** Groups `days` by whether the previous calendar day is one of `sessionDays`. */
export function computeNextDay(days: RatedDay[], sessionDays: SessionDay[]): NextDayInsights {
  const sessionDayIndexes = new Set(sessionDays.map(({ dayIndex }) => dayIndex));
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
