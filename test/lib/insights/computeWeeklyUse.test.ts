import { computeWeeklyUse } from '@/src/lib/insights/computeWeeklyUse';
import { createCheckInWithSeverity, createSession } from '@/test/support/factories';

const OLD_CHECK_IN = createCheckInWithSeverity('2026-01-01', 16);

function createSessions(dates: string[]) {
  return dates.map((date) => createSession({ startedAt: `${date}T23:30:00-08:00` }));
}

test('each week has its session count and its mean severity', () => {
  const checkIns = [
    createCheckInWithSeverity('2027-01-01', 10),
    createCheckInWithSeverity('2027-01-07', 5),
  ];
  const sessions = createSessions(['2027-01-07', '2027-01-08', '2027-01-08', '2027-01-14']);

  const { periods } = computeWeeklyUse(checkIns, sessions, {
    startDate: '2027-01-01',
    endDate: '2027-01-14',
  });

  expect(periods).toMatchObject([
    { startDate: '2027-01-01', endDate: '2027-01-07', sessionsPerWeek: 1, meanSeverity: 7.5 },
    { startDate: '2027-01-08', endDate: '2027-01-14', sessionsPerWeek: 3, meanSeverity: null },
  ]);
});

test('a partial first week is left out', () => {
  const { periods } = computeWeeklyUse([OLD_CHECK_IN], createSessions(['2027-01-03']), {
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

  expect(computeWeeklyUse([], createSessions([firstDate]), range).periods).toHaveLength(weekCount);
});

test('a period of several weeks gives a rate per week, also when it is the shorter first one', () => {
  const sessions = createSessions(['2027-01-01', '2027-01-08', '2027-01-15', '2027-01-21']);
  const range = { startDate: '2027-01-01', endDate: '2027-01-21' };

  expect(computeWeeklyUse([], sessions, range, 2)).toMatchObject({
    weekCount: 3,
    periodWeekCount: 2,
    periods: [
      { startDate: '2027-01-01', endDate: '2027-01-07', sessionsPerWeek: 1 },
      { startDate: '2027-01-08', endDate: '2027-01-21', sessionsPerWeek: 1.5 },
    ],
  });
});
