import { DAYS_PER_WEEK } from '@/src/constants/time';
import { computeMean } from '@/src/lib/collections/computeMean';
import { groupBy } from '@/src/lib/collections/groupBy';
import { countRangeDays, toDayIndex } from '@/src/lib/dates/dayIndex';
import type { DateRange } from '@/src/types/common';

import { MOVING_AVERAGE_DAY_COUNT, type TrendPoint } from './computeTrend';
import { getBucketWeekCount } from './weekBuckets';

const MAX_TREND_POINT_COUNT = 100;

/** In a bucket of several days, all three values are means, so `dayIndex` can be fractional. */
export type PlottedTrendPoint = { dayIndex: number; severity: number; movingAverage: number };

export type PlottedTrend = {
  /** The calendar days that one point stands for: 1, or a multiple of 7. */
  bucketDayCount: number;
  /** Runs of points that a line connects. A gap lies between one run and the next. */
  segments: PlottedTrendPoint[][];
};

/**
 * Reduces `trend` to at most `maxPointCount` points by averaging whole weeks, counted back from the
 * end of `range`. A short range keeps its daily points. A segment ends where a week or more, and at
 * least a whole bucket, has no check-in.
 */
export function downsampleTrend(
  trend: TrendPoint[],
  range: DateRange,
  maxPointCount = MAX_TREND_POINT_COUNT,
): PlottedTrend {
  const dayCount = countRangeDays(range);
  const bucketDayCount =
    dayCount <= maxPointCount ? 1 : getBucketWeekCount(dayCount, maxPointCount) * DAYS_PER_WEEK;
  const endDayIndex = toDayIndex(range.endDate);
  const buckets = groupBy(
    trend.map(({ date, severity, movingAverage }) => ({
      dayIndex: toDayIndex(date),
      severity,
      movingAverage,
    })),
    ({ dayIndex }) => Math.floor((endDayIndex - dayIndex) / bucketDayCount),
  );

  const maxBucketDistance = Math.ceil(MOVING_AVERAGE_DAY_COUNT / bucketDayCount);
  const segments: PlottedTrendPoint[][] = [];
  let previousBucketIndex = Infinity;
  for (const [bucketIndex, points] of buckets) {
    if (previousBucketIndex - bucketIndex > maxBucketDistance) segments.push([]);
    segments.at(-1)?.push(averagePoints(points));
    previousBucketIndex = bucketIndex;
  }
  return { bucketDayCount, segments };
}

function averagePoints(points: PlottedTrendPoint[]): PlottedTrendPoint {
  return {
    dayIndex: computeMean(points, ({ dayIndex }) => dayIndex),
    severity: computeMean(points, ({ severity }) => severity),
    movingAverage: computeMean(points, ({ movingAverage }) => movingAverage),
  };
}
