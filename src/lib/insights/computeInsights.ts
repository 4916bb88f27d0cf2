import { addDaysToDate, toDayIndex } from '@/src/lib/dates/dayIndex';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Session } from '@/src/types/session';

import { computeClusterMeans, type ClusterMeans } from './computeClusterMeans';
import { computeNextDay, type NextDayInsights } from './computeNextDay';
import { computeSleep, type SleepInsights } from './computeSleep';
import { computeTrend, MOVING_AVERAGE_DAY_COUNT, type TrendPoint } from './computeTrend';
import { countConditions, type ConditionCount } from './countConditions';
import { summarizeDays } from './dayGroups';
import {
  listSessionDays,
  selectRatedDays,
  selectSessions,
  type RatedDay,
  type SessionDay,
} from './selectRecords';

export interface Insights extends SleepInsights, NextDayInsights {
  /** The days of the range with a complete check-in, and those with a session. Both ascend. */
  days: RatedDay[];
  sessionDays: SessionDay[];
  /** One point per complete check-in, in ascending order. */
  trend: TrendPoint[];
  /** Null if the range has no complete check-in, as is `clusterMeans`. */
  meanSeverity: number | null;
  clusterMeans: ClusterMeans | null;
  sessionCount: number;
  conditionCounts: ConditionCount[];
}

/**
 * Computes the series of the five main charts over `range`. Records may be in any order, and drafts
 * are ignored. The moving average and the next-day groups also read the days just before `range`.
 */
export function computeInsights(
  checkIns: CheckIn[],
  sessions: Session[],
  range: DateRange,
): Insights {
  const lookbackRange = {
    startDate: addDaysToDate(range.startDate, 1 - MOVING_AVERAGE_DAY_COUNT),
    endDate: range.endDate,
  };
  const lookbackDays = selectRatedDays(checkIns, lookbackRange);
  const lookbackSessions = selectSessions(sessions, lookbackRange);
  const lookbackSessionDays = listSessionDays(lookbackSessions);
  const startDayIndex = toDayIndex(range.startDate);
  const days = lookbackDays.filter(({ date }) => date >= range.startDate);
  const rangeSessions = lookbackSessions.filter(({ startedAt }) => startedAt >= range.startDate);

  return {
    days,
    sessionDays: lookbackSessionDays.filter(({ dayIndex }) => dayIndex >= startDayIndex),
    trend: computeTrend(lookbackDays).filter(({ date }) => date >= range.startDate),
    meanSeverity: summarizeDays(days).meanSeverity,
    clusterMeans: computeClusterMeans(days),
    ...computeSleep(days),
    ...computeNextDay(days, lookbackSessionDays),
    sessionCount: rangeSessions.length,
    conditionCounts: countConditions(rangeSessions),
  };
}
