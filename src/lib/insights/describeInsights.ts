import { CLUSTER_LABELS } from '@/src/constants/labels';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { formatFullDate, formatShortDate } from '@/src/lib/dates/formatDates';
import { formatCount, formatDecimal, formatInteger } from '@/src/lib/text/formatNumbers';
import { MAX_SEVERITY } from '@/src/types/checkIn';

import type { TriggerComparison } from './compareTriggers';
import { rankClusters, type ClusterMeans } from './computeClusterMeans';
import type { NextDayGroups } from './computeNextDay';
import type { SleepInsights } from './computeSleep';
import type { TrendPoint } from './computeTrend';
import type { UsePeriod, WeeklyUse } from './computeWeeklyUse';
import type { ConditionCount } from './countConditions';
import {
  getComparisonEvidence,
  getCorrelationEvidence,
  MIN_CORRELATION_DAY_COUNT,
  MIN_GROUP_DAY_COUNT,
  MIN_USE_WEEK_COUNT,
  type EvidenceLevel,
} from './evidence';

// The screens and the report share these sentences. They address nobody, and those about the
// trend, clusters, sleep and triggers never mention sessions, so a report can omit cannabis use.

const MIN_NOTABLE_CORRELATION = 0.3;
const NO_CHECK_INS_MESSAGE = 'No check-ins in this range.';
const NO_SESSIONS_MESSAGE = 'No sessions in this range.';

/** `6.3`, `6.0`, or a dash for null. */
export function formatMean(value: number | null): string {
  return value === null ? '–' : value.toFixed(1);
}

/** `0.52` or `−0.52`, with a typographic minus sign. */
function formatCorrelation(correlation: number): string {
  const magnitude = Math.abs(correlation).toFixed(2);
  return correlation < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
}

function appendEarlyNote(sentence: string, evidence: EvidenceLevel, dayCount: number): string {
  if (evidence !== 'early') return sentence;
  return `${sentence} This is early: with only ${dayCount} days, it could be chance.`;
}

export function describeTrend(trend: TrendPoint[], today: string): string {
  const latest = trend.at(-1);
  if (!latest) return NO_CHECK_INS_MESSAGE;
  if (trend.length === 1) {
    return `One check-in: ${latest.severity} out of ${MAX_SEVERITY} on ${formatShortDate(latest.date)}.`;
  }
  const average = `${formatMean(latest.movingAverage)} out of ${MAX_SEVERITY}`;
  return latest.date === today
    ? `The 7-day average is ${average}.`
    : `The 7-day average was ${average} on ${formatShortDate(latest.date)}.`;
}

export function describeClusterMeans(means: ClusterMeans | null): string {
  if (!means) return NO_CHECK_INS_MESSAGE;
  const clusterIds = rankClusters(means);
  const highestMean = formatMean(Math.max(...Object.values(means)));
  const labels = clusterIds
    .filter((clusterId) => formatMean(means[clusterId]) === highestMean)
    .map((clusterId) => CLUSTER_LABELS[clusterId]);
  if (labels.length === clusterIds.length) return `All four averaged ${highestMean} out of 4.`;
  return `${labels.join(' and ')} rated highest, averaging ${highestMean} out of 4.`;
}

export function describeSleep({ sleepCorrelation, sleepDayCount }: SleepInsights): string {
  const evidence = getCorrelationEvidence(sleepDayCount);
  if (evidence === 'insufficient') {
    return `Not enough data. This needs ${MIN_CORRELATION_DAY_COUNT} check-ins that rate sleep quality, and has ${sleepDayCount}.`;
  }
  if (sleepCorrelation === null) {
    return 'Sleep quality or severity was the same every day, so no link can be measured.';
  }
  const finding =
    Math.abs(sleepCorrelation) < MIN_NOTABLE_CORRELATION
      ? 'Sleep quality and severity showed little or no link'
      : `Better sleep went with ${sleepCorrelation < 0 ? 'lower' : 'higher'} severity`;
  const sentence = `${finding} (r\u00a0=\u00a0${formatCorrelation(sleepCorrelation)}, ${formatCount(sleepDayCount, 'day')}).`;
  return appendEarlyNote(sentence, evidence, sleepDayCount);
}

export function describeNextDay({ afterSession, afterNoSession }: NextDayGroups): string {
  const evidence = getComparisonEvidence(afterSession, afterNoSession);
  if (evidence === 'insufficient') {
    return `Not enough data. This needs ${MIN_GROUP_DAY_COUNT} check-ins after a session day and ${MIN_GROUP_DAY_COUNT} after a day without one.`;
  }
  const sentence = `Severity averaged ${formatMean(afterSession.meanSeverity)} the day after a session and ${formatMean(afterNoSession.meanSeverity)} the day after none.`;
  return appendEarlyNote(sentence, evidence, afterSession.dayCount + afterNoSession.dayCount);
}

/** `breakDayCount` comes from `countDatesInBreaks`. Returns null if it is 0. */
export function describeBreakOverlap(
  breakDayCount: number,
  noSessionDayCount: number,
): string | null {
  if (breakDayCount === 0) return null;
  return `${formatInteger(breakDayCount)} of ${formatCount(noSessionDayCount, 'day')} without a session fell in a tolerance break. Withdrawal can raise symptoms, which can look like a benefit of use.`;
}

export function describeConditions(counts: ConditionCount[], sessionCount: number): string {
  const [first, second] = counts;
  if (!first) return NO_SESSIONS_MESSAGE;
  const rank = first.sessionCount === second?.sessionCount ? 'tied for the most' : 'the most';
  return `${getConditionName(first.conditionId)} was ${rank} common reason, in ${formatInteger(first.sessionCount)} of ${formatCount(sessionCount, 'session')}.`;
}

export function describeWeeklyUse({ periods, weekCount }: WeeklyUse): string {
  if (weekCount < MIN_USE_WEEK_COUNT) return 'Not enough data. This needs two full weeks.';
  const sessionCount = periods.reduce((sum, period) => sum + period.sessionCount, 0);
  const span = formatCount(weekCount, 'full week');
  if (sessionCount === 0) return `No sessions in ${span}.`;
  return `Sessions averaged ${formatDecimal(sessionCount / weekCount, 1)} a week over ${span}.`;
}

/** Gives the values of the first and the last of `periods`, for a reader who cannot see the chart. */
export function describeUsePeriods(periods: UsePeriod[]): string {
  return periods
    .filter((_, index) => index === 0 || index === periods.length - 1)
    .map(({ startDate, sessionsPerWeek, meanSeverity }) => {
      const severity =
        meanSeverity === null ? 'no check-ins' : `severity ${formatMean(meanSeverity)}`;
      return `From ${formatFullDate(startDate)}: ${formatDecimal(sessionsPerWeek, 1)} a week, ${severity}.`;
    })
    .join(' ');
}

/** `comparisons` is the result of `compareTriggers`. */
export function describeTriggers(comparisons: TriggerComparison[]): string {
  const [first, second] = comparisons;
  if (!first) return 'No triggers noted in this range.';
  const { dayCount } = first.withTrigger;
  const rank = dayCount === second?.withTrigger.dayCount ? 'tied for the most' : 'the most';
  return `“${first.label}” was ${rank} frequent, on ${formatInteger(dayCount)} of ${formatCount(dayCount + first.withoutTrigger.dayCount, 'day')} logged.`;
}

export function describeTriggerComparison(comparison: TriggerComparison): string {
  const { withTrigger, withoutTrigger } = comparison;
  const evidence = getComparisonEvidence(withTrigger, withoutTrigger);
  if (evidence === 'insufficient') return 'Not enough data to compare';
  const means = `Severity ${formatMean(withTrigger.meanSeverity)} with it, ${formatMean(withoutTrigger.meanSeverity)} without`;
  return evidence === 'early' ? `${means} (early)` : means;
}
