import {
  describeBreakOverlap,
  describeClusterMeans,
  describeConditions,
  describeNextDay,
  describeSleep,
  describeTrend,
  describeTriggerComparison,
  describeWeeklyUse,
} from '@/src/lib/insights/describeInsights';
import { TODAY } from '@/test/support/factories';

test.each([
  [TODAY, 'The 7-day average is 6.3 out of 16.'],
  ['2027-01-03', 'The 7-day average was 6.3 out of 16 on Jan 3.'],
])('a trend that ends on %s reads "%s"', (date, expectedSentence) => {
  const trend = [
    { date: '2027-01-01', severity: 7, movingAverage: 7 },
    { date, severity: 5, movingAverage: 19 / 3 },
  ];

  expect(describeTrend(trend, TODAY)).toBe(expectedSentence);
});

test('a single check-in is not described as an average', () => {
  const trend = [{ date: TODAY, severity: 6, movingAverage: 6 }];

  expect(describeTrend(trend, TODAY)).toBe('One check-in: 6 out of 16 on Jan 10.');
});

test.each([
  [[1, 2, 1, 2.8], 'Alertness rated highest, averaging 2.8 out of 4.'],
  [[3, 1, 1, 3], 'Intrusion and Alertness rated highest, averaging 3.0 out of 4.'],
  [[0, 0, 0, 0], 'All four averaged 0.0 out of 4.'],
])(
  'the cluster means %j read "%s"',
  ([intrusion, avoidance, moodThinking, alertness], expected) => {
    expect(describeClusterMeans({ intrusion, avoidance, moodThinking, alertness })).toBe(expected);
  },
);

describe('sleep', () => {
  test.each([
    [null, 6, 'Not enough data. This needs 7 check-ins that rate sleep quality, and has 6.'],
    [null, 7, 'Sleep quality or severity was the same every day, so no link can be measured.'],
    [-0.52, 14, 'Better sleep went with lower severity (r\u00a0=\u00a0−0.52, 14 days).'],
    [0.4, 20, 'Better sleep went with higher severity (r\u00a0=\u00a00.40, 20 days).'],
    [
      -0.001,
      20,
      'Sleep quality and severity showed little or no link (r\u00a0=\u00a00.00, 20 days).',
    ],
  ])(
    'r\u00a0=\u00a0%s over %i days reads "%s"',
    (sleepCorrelation, sleepDayCount, expectedSentence) => {
      expect(describeSleep({ sleepCorrelation, sleepDayCount, sleepPoints: [] })).toBe(
        expectedSentence,
      );
    },
  );

  test.each([7, 13])('a correlation over %i days is early', (sleepDayCount) => {
    expect(describeSleep({ sleepCorrelation: -0.9, sleepDayCount, sleepPoints: [] })).toContain(
      `This is early: with only ${sleepDayCount} days`,
    );
  });
});

describe('comparisons', () => {
  const createGroups = (firstDayCount: number, secondDayCount: number) => [
    { meanSeverity: 6, dayCount: firstDayCount },
    { meanSeverity: 8.26, dayCount: secondDayCount },
  ];

  test.each([
    [4, 20, /^Not enough data/],
    [20, 4, /^Not enough data/],
    [5, 8, /^Severity averaged 6\.0 .* This is early: with only 13 days/],
    [5, 9, /^Severity averaged 6\.0 the day after a session and 8\.3 the day after none\.$/],
  ])('next-day groups of %i and %i days read %s', (firstDayCount, secondDayCount, pattern) => {
    const [afterSession, afterNoSession] = createGroups(firstDayCount, secondDayCount);

    expect(describeNextDay({ afterSession, afterNoSession })).toMatch(pattern);
  });

  test.each([
    [4, 20, 'Not enough data to compare'],
    [5, 5, 'Severity 6.0 with it, 8.3 without (early)'],
    [7, 7, 'Severity 6.0 with it, 8.3 without'],
  ])('trigger groups of %i and %i days read "%s"', (firstDayCount, secondDayCount, expected) => {
    const [withTrigger, withoutTrigger] = createGroups(firstDayCount, secondDayCount);

    expect(
      describeTriggerComparison({ triggerId: 'work', label: 'Work', withTrigger, withoutTrigger }),
    ).toBe(expected);
  });
});

test('there is no break note if no day fell in a break', () => {
  expect(describeBreakOverlap(0, 9)).toBeNull();
});

test('a tie between conditions is named', () => {
  const counts = ['anxiety', 'focus'].map((conditionId) => ({ conditionId, sessionCount: 2 }));

  expect(describeConditions(counts, 3)).toBe(
    'Anxiety was tied for the most common reason, in 2 of 3 sessions.',
  );
});

test.each([
  [[4], 'Not enough data. This needs two full weeks.'],
  [[0, 0], 'No sessions in 2 full weeks.'],
  [[4, 0, 3], 'Sessions averaged 2.3 a week over 3 full weeks.'],
])('weekly session counts of %j read "%s"', (sessionCounts, expectedSentence) => {
  const periods = sessionCounts.map((sessionCount) => ({
    startDate: TODAY,
    endDate: TODAY,
    sessionCount,
    sessionsPerWeek: sessionCount,
    meanSeverity: null,
  }));

  expect(describeWeeklyUse({ periods, weekCount: periods.length, periodWeekCount: 1 })).toBe(
    expectedSentence,
  );
});
