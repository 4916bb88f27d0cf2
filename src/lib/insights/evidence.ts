import type { DayGroup } from './dayGroups';

export const MIN_PATTERN_CHECK_IN_COUNT = 3;
export const MIN_CORRELATION_DAY_COUNT = 7;
export const MIN_GROUP_DAY_COUNT = 5;
export const MIN_USE_WEEK_COUNT = 2;

/** With 7 points, chance alone gives |r| ≥ 0.5 a quarter of the time. */
const MIN_SUFFICIENT_DAY_COUNT = 14;

/** An `insufficient` result is not shown. An `early` one is shown and labelled as such. */
export type EvidenceLevel = 'insufficient' | 'early' | 'sufficient';

export function getCorrelationEvidence(dayCount: number): EvidenceLevel {
  if (dayCount < MIN_CORRELATION_DAY_COUNT) return 'insufficient';
  return dayCount < MIN_SUFFICIENT_DAY_COUNT ? 'early' : 'sufficient';
}

/** A comparison needs 5 days in each group, and is early below 14 days in both together. */
export function getComparisonEvidence(first: DayGroup, second: DayGroup): EvidenceLevel {
  if (Math.min(first.dayCount, second.dayCount) < MIN_GROUP_DAY_COUNT) return 'insufficient';
  return first.dayCount + second.dayCount < MIN_SUFFICIENT_DAY_COUNT ? 'early' : 'sufficient';
}
