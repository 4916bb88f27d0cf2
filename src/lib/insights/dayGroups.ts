import { computeMean } from '@/src/lib/collections/computeMean';

/** `meanSeverity` is null only when `dayCount` is 0. */
export type DayGroup = { meanSeverity: number | null; dayCount: number };

export function summarizeDays(days: { severity: number }[]): DayGroup {
  return {
    meanSeverity: days.length > 0 ? computeMean(days, ({ severity }) => severity) : null,
    dayCount: days.length,
  };
}
