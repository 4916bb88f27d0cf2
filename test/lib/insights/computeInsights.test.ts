import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { computeInsights } from '@/src/lib/insights/computeInsights';
import type { CheckIn } from '@/src/types/checkIn';
import {
  createCheckIn,
  createCheckInWithSeverity,
  createSession,
  createSessionOn,
} from '@/test/support/factories';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

/** Returns one check-in per item of `severities` from January 1. Null is a missed day. */
function createDays(severities: (number | null)[], sleepQualities: (number | null)[] = []) {
  return severities.flatMap((severity, index) =>
    severity === null
      ? []
      : createCheckInWithSeverity(addDaysToDate(JANUARY.startDate, index), severity, {
          sleepQuality: sleepQualities[index] ?? null,
        }),
  );
}

function getMovingAverages(checkIns: CheckIn[], range = JANUARY) {
  return computeInsights(checkIns, [], range).trend.map(({ movingAverage }) => movingAverage);
}

test('an empty journal has no values', () => {
  expect(computeInsights([], [], JANUARY)).toMatchObject({
    trend: [],
    meanSeverity: null,
    clusterMeans: null,
    sleepCorrelation: null,
    nextDay: {
      afterSession: { meanSeverity: null, dayCount: 0 },
      afterNoSession: { meanSeverity: null, dayCount: 0 },
    },
    conditionCounts: [],
  });
});

test('the order of the records has no effect', () => {
  const checkIns = createDays([3, 9, null, 5, 12, 1, 7, 8], [1, 2, 3, 4, 5, 1, 2, 3]);
  const sessions = [
    createSessionOn('2027-01-01', { conditionIds: ['focus'] }),
    createSessionOn('2027-01-04', { conditionIds: ['anxiety'] }),
  ];

  expect(computeInsights([...checkIns].reverse(), [...sessions].reverse(), JANUARY)).toEqual(
    computeInsights(checkIns, sessions, JANUARY),
  );
});

describe('trend', () => {
  test('severity is the sum of the four clusters', () => {
    const checkIn = createCheckIn({ intrusion: 2, avoidance: 1, moodThinking: 3, alertness: 0 });

    expect(computeInsights([checkIn], [], JANUARY).trend).toEqual([
      { date: '2027-01-10', severity: 6, movingAverage: 6 },
    ]);
  });

  test('12, five missed days, 12 averages 12', () => {
    expect(getMovingAverages(createDays([12, null, null, null, null, null, 12]))).toEqual([12, 12]);
  });

  test('the moving average covers 7 calendar days', () => {
    const checkIns = createDays([12, null, null, null, null, null, 6, 2]);

    expect(getMovingAverages(checkIns)).toEqual([12, 9, 4]);
  });

  test('the moving average includes the 6 days before the range', () => {
    const checkIns = createDays([16, 10, null, null, null, null, null, 4]);

    expect(getMovingAverages(checkIns, { ...JANUARY, startDate: '2027-01-08' })).toEqual([7]);
  });

  test('both bounds of the range are inclusive', () => {
    const range = { startDate: '2027-01-02', endDate: '2027-01-03' };

    const { trend } = computeInsights(createDays([1, 2, 3, 4]), [], range);

    expect(trend.map(({ severity }) => severity)).toEqual([2, 3]);
  });

  test('a draft is left out even if it has all four ratings', () => {
    const draft = createCheckInWithSeverity('2027-01-01', 16, { status: 'draft' });

    expect(getMovingAverages([draft, ...createDays([null, 4])])).toEqual([4]);
  });
});

test('means cover only the check-ins in the range', () => {
  const checkIns = [
    createCheckInWithSeverity('2026-12-31', 16),
    createCheckIn({
      date: '2027-01-01',
      intrusion: 4,
      avoidance: 0,
      moodThinking: 1,
      alertness: 2,
    }),
    createCheckIn({
      date: '2027-01-02',
      intrusion: 1,
      avoidance: 0,
      moodThinking: 2,
      alertness: 4,
    }),
  ];

  expect(computeInsights(checkIns, [], JANUARY)).toMatchObject({
    meanSeverity: 7,
    clusterMeans: { intrusion: 2.5, avoidance: 0, moodThinking: 1.5, alertness: 3 },
  });
});

describe('sleep', () => {
  const SEVERITIES = [12, 10, 8, 8, 6, 8, 4];
  const SLEEP_QUALITIES = [1, 2, 3, 3, 3, 4, 5];

  test('the correlation is Pearson r', () => {
    // Deviations from the means 3 and 8: Σxy = −18, Σx² = 10, Σy² = 40, so r = −18 / √400.
    const insights = computeInsights(createDays(SEVERITIES, SLEEP_QUALITIES), [], JANUARY);

    expect(insights.sleepCorrelation).toBeCloseTo(-0.9, 10);
  });

  test.each([
    ['6 points', SEVERITIES, SLEEP_QUALITIES.slice(0, 6)],
    ['a constant sleep quality', SEVERITIES, Array(7).fill(3)],
    ['a constant severity', Array(7).fill(0), SLEEP_QUALITIES],
  ])('the correlation is null with %s', (_description, severities, sleepQualities) => {
    const insights = computeInsights(createDays(severities, sleepQualities), [], JANUARY);

    expect(insights.sleepCorrelation).toBeNull();
  });

  test('days with equal values share a point', () => {
    const insights = computeInsights(createDays([8, 8, 5], [3, 3, 3]), [], JANUARY);

    expect(insights.sleepPoints).toEqual([
      { sleepQuality: 3, severity: 8, dayCount: 2 },
      { sleepQuality: 3, severity: 5, dayCount: 1 },
    ]);
  });

  test.each([null, undefined])('a sleep quality of %s is not a point', (sleepQuality) => {
    expect(computeInsights([createCheckIn({ sleepQuality })], [], JANUARY).sleepDayCount).toBe(0);
  });
});

describe('next day', () => {
  test('days are grouped by whether the day before has a session, however many', () => {
    const sessions = ['2027-01-01', '2027-01-01', '2027-01-03'].map((date) =>
      createSessionOn(date),
    );

    expect(computeInsights(createDays([10, 4, 9, 7, 14]), sessions, JANUARY)).toMatchObject({
      nextDay: {
        afterSession: { meanSeverity: 5.5, dayCount: 2 },
        afterNoSession: { meanSeverity: 11, dayCount: 3 },
      },
      noSessionDates: ['2026-12-31', '2027-01-02', '2027-01-04'],
    });
  });

  test('a session on the day before the range counts', () => {
    const { nextDay } = computeInsights(createDays([5]), [createSessionOn('2026-12-31')], JANUARY);

    expect(nextDay.afterSession).toEqual({ meanSeverity: 5, dayCount: 1 });
  });

  test.each(['2027-01-01T23:30:00-08:00', '2027-01-01T00:30:00+09:00'])(
    'a session at %s belongs to its local date',
    (startedAt) => {
      const sessions = [createSession({ startedAt })];

      const { nextDay } = computeInsights(createDays([1, 2, 3]), sessions, JANUARY);

      expect(nextDay.afterSession).toEqual({ meanSeverity: 2, dayCount: 1 });
    },
  );
});

describe('conditions', () => {
  test('a session counts once for each of its conditions, most frequent first', () => {
    const sessions = [
      createSessionOn('2027-01-01', { conditionIds: ['anxiety', 'insomnia', 'anxiety'] }),
      createSessionOn('2027-01-31', { conditionIds: ['insomnia'] }),
    ];

    expect(computeInsights([], sessions, JANUARY).conditionCounts).toEqual([
      { conditionId: 'insomnia', sessionCount: 2 },
      { conditionId: 'anxiety', sessionCount: 1 },
    ]);
  });

  test.each(['2026-12-31', '2027-02-01'])('a session on %s is outside January', (date) => {
    expect(computeInsights([], [createSessionOn(date)], JANUARY).conditionCounts).toEqual([]);
  });
});
