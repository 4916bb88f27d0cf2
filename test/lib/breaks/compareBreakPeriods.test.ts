import { compareBreakPeriods } from '@/src/lib/breaks/compareBreakPeriods';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { createBreak, createCheckInWithSeverity, TODAY } from '@/test/support/factories';

const activeBreak = createBreak({ startDate: '2027-01-01', goalDays: 21 });

function createDailyCheckIns(startDate, severities, overrides = {}) {
  return severities.map((severity, index) =>
    createCheckInWithSeverity(addDaysToDate(startDate, index), severity, overrides),
  );
}

const before = createDailyCheckIns('2026-12-27', [4, 5, 6, 7, 8], { sleepHours: 7.5 });
const during = createDailyCheckIns('2027-01-01', [8, 8, 9, 9, 10, 10], { sleepHours: 5 });

test('averages severity and sleep on each side, with counts', () => {
  expect(compareBreakPeriods(activeBreak, [...before, ...during], TODAY)).toEqual({
    severity: { before: { mean: 6, count: 5 }, during: { mean: 9, count: 6 } },
    sleepHours: { before: { mean: 7.5, count: 5 }, during: { mean: 5, count: 6 } },
    sleepQuality: { before: { mean: 3, count: 5 }, during: { mean: 3, count: 6 } },
  });
});

test('withholds both means when one side has 4 check-ins', () => {
  const { severity } = compareBreakPeriods(activeBreak, [...before.slice(1), ...during], TODAY);

  expect(severity).toEqual({ before: { mean: null, count: 4 }, during: { mean: null, count: 6 } });
});

test('the baseline includes the 14th day before the start and not the 15th', () => {
  const checkIns = createDailyCheckIns('2026-12-17', [1, 1]);

  expect(compareBreakPeriods(activeBreak, checkIns, TODAY).severity.before.count).toBe(1);
});

test('leaves out drafts', () => {
  const drafts = createDailyCheckIns('2027-01-01', [1], { status: 'draft' });

  expect(compareBreakPeriods(activeBreak, drafts, TODAY).sleepHours.during.count).toBe(0);
});

test('an unanswered sleep question is not a zero', () => {
  const unanswered = createDailyCheckIns('2027-01-08', [1], { sleepHours: null });

  const { sleepHours } = compareBreakPeriods(
    activeBreak,
    [...before, ...during, ...unanswered],
    TODAY,
  );

  expect(sleepHours.during).toEqual({ mean: 5, count: 6 });
});

test('leaves out the days after a break ended', () => {
  const endedBreak = createBreak({
    startDate: '2027-01-01',
    status: 'ended',
    endedAt: '2027-01-03T22:00:00-08:00',
  });

  expect(compareBreakPeriods(endedBreak, during, TODAY).severity.during.count).toBe(3);
});
