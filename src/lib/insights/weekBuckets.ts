import { DAYS_PER_WEEK } from '@/src/constants/time';

/** Returns the fewest whole weeks per bucket that split `dayCount` into `maxBucketCount` or fewer. */
export function getBucketWeekCount(dayCount: number, maxBucketCount: number): number {
  return Math.ceil(dayCount / DAYS_PER_WEEK / maxBucketCount);
}

/** `Weekly average` or `6-week average` */
export function formatBucketMean(weekCount: number): string {
  return weekCount === 1 ? 'Weekly average' : `${weekCount}-week average`;
}
