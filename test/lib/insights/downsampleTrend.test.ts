import { addDaysToDate, createTrailingRange, toDayIndex } from '@/src/lib/dates/dayIndex';
import { downsampleTrend } from '@/src/lib/insights/downsampleTrend';
import { TODAY } from '@/test/support/factories';

function createPoint(dayOffset: number, severity = 8, movingAverage = 8) {
  return { date: addDaysToDate(TODAY, dayOffset), severity, movingAverage };
}

test('a short range keeps its daily points', () => {
  const trend = [createPoint(-1, 3, 5), createPoint(0, 9, 6)];

  expect(downsampleTrend(trend, createTrailingRange(TODAY, 90))).toEqual({
    bucketDayCount: 1,
    segments: [
      [
        { dayIndex: toDayIndex('2027-01-09'), severity: 3, movingAverage: 5 },
        { dayIndex: toDayIndex('2027-01-10'), severity: 9, movingAverage: 6 },
      ],
    ],
  });
});

test('a long range averages whole weeks, counted back from its end', () => {
  const trend = [createPoint(-7, 16, 15), createPoint(-6, 2, 4), createPoint(0, 5, 6)];

  expect(downsampleTrend(trend, createTrailingRange(TODAY, 200))).toEqual({
    bucketDayCount: 7,
    segments: [
      [
        { dayIndex: toDayIndex('2027-01-03'), severity: 16, movingAverage: 15 },
        { dayIndex: toDayIndex('2027-01-07'), severity: 3.5, movingAverage: 5 },
      ],
    ],
  });
});

test.each([101, 700, 701, 3650])('%i days give at most 100 points', (dayCount) => {
  const trend = Array.from({ length: dayCount }, (_, index) => createPoint(index + 1 - dayCount));

  const { segments } = downsampleTrend(trend, createTrailingRange(TODAY, dayCount));

  expect(segments.flat().length).toBeLessThanOrEqual(100);
});

test.each([
  { rangeDayCount: 30, missedDayCount: 6, segmentCount: 1 },
  { rangeDayCount: 30, missedDayCount: 7, segmentCount: 2 },
  { rangeDayCount: 1400, missedDayCount: 20, segmentCount: 1 },
  { rangeDayCount: 1400, missedDayCount: 27, segmentCount: 2 },
])(
  '$missedDayCount missed days in $rangeDayCount give $segmentCount segments',
  ({ rangeDayCount, missedDayCount, segmentCount }) => {
    const trend = [createPoint(-missedDayCount - 1), createPoint(0)];

    const { segments } = downsampleTrend(trend, createTrailingRange(TODAY, rangeDayCount));

    expect(segments).toHaveLength(segmentCount);
  },
);
