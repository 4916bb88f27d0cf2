import { computeInsights } from '@/src/lib/insights/computeInsights';
import { computeWeeklyUse } from '@/src/lib/insights/computeWeeklyUse';
import { getTrackedRange } from '@/src/lib/insights/selectRecords';
import { createCheckInWithSeverity, createSession } from '@/test/support/factories';

const OLD_CHECK_IN = createCheckInWithSeverity('2026-01-01', 16);

function createSessions(dates: string[]) {
  return dates.map((date) => createSession({ startedAt: `${date}T23:30:00-08:00` }));
}

function computeJournalUse(checkIns, sessions, range, maxPeriodCount?: number) {
  const insights = computeInsights(checkIns, sessions, range);
  return computeWeeklyUse(insights, getTrackedRange(checkIns, sessions, range), maxPeriodCount);
}

test('each week has its session count and its mean severity', () => {
  const checkIns = [
    createCheckInWithSeverity('2027-01-01', 10),
    createCheckInWithSeverity('2027-01-07', 5),
  ];
  const sessions = createSessions(['2027-01-07', '2027-01-08', '2027-01-08', '2027-01-14']);

  const { periods } = computeJournalUse(checkIns, sessions, {
    startDate: '2027-01-01',
    endDate: '2027-01-14',
  });

  expect(periods).toMatchObject([
    { startDate: '2027-01-01', endDate: '2027-01-07', sessionsPerWeek: 1, meanSeverity: 7.5 },
    { startDate: '2027-01-08', endDate: '2027-01-14', sessionsPerWeek: 3, meanSeverity: null },
  ]);
});

test('a partial first week is left out', () => {
  const { periods } = computeJournalUse([OLD_CHECK_IN], createSessions(['2027-01-03']), {
    startDate: '2027-01-01',
    endDate: '2027-01-10',
  });

  expect(periods).toMatchObject([{ startDate: '2027-01-04', sessionCount: 0 }]);
});

test.each([
  ['2027-01-26', 0],
  ['2027-01-25', 1],
  ['2027-01-18', 2],
])('a journal that starts on %s has %i whole weeks by January 31', (firstDate, weekCount) => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-31' };

  expect(computeJournalUse([], createSessions([firstDate]), range).periods).toHaveLength(weekCount);
});

test('a period of several weeks gives a rate per week, also when it is the shorter first one', () => {
  const sessions = createSessions(['2027-01-01', '2027-01-08', '2027-01-15', '2027-01-21']);
  const range = { startDate: '2027-01-01', endDate: '2027-01-21' };

  expect(computeJournalUse([], sessions, range, 2)).toMatchObject({
    weekCount: 3,
    periodWeekCount: 2,
    periods: [
      { startDate: '2027-01-01', endDate: '2027-01-07', sessionsPerWeek: 1 },
      { startDate: '2027-01-08', endDate: '2027-01-21', sessionsPerWeek: 1.5 },
    ],
  });
});

test('a partial first week is left out of a period of several weeks', () => {
  const range = { startDate: '2026-12-30', endDate: '2027-01-21' };

  const { periods } = computeJournalUse([], createSessions(['2026-12-30']), range, 2);

  expect(periods[0]).toMatchObject({ startDate: '2027-01-01', sessionCount: 0 });
});
