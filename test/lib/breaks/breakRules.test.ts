import { applyDayCheck, getStartDateError } from '@/src/lib/breaks/breakRules';
import { createBreak, NOW, TODAY } from '@/test/support/factories';

const startDate = '2027-01-07';

test('a late check is stored in date order', () => {
  const activeBreak = createBreak({ startDate, checkedDays: [TODAY] });

  const result = applyDayCheck(activeBreak, { date: startDate, isChecked: true }, NOW);

  expect(result.checkedDays).toEqual(['2027-01-07', '2027-01-10']);
});

test('checking a day twice counts it once', () => {
  const activeBreak = createBreak({ checkedDays: [TODAY] });

  const result = applyDayCheck(activeBreak, { date: TODAY, isChecked: true }, NOW);

  expect(result.checkedDays).toEqual(['2027-01-10']);
});

test.each(['2027-01-06', '2027-01-11'])('%s is outside the checkable days', (date) => {
  const result = applyDayCheck(createBreak({ startDate }), { date, isChecked: true }, NOW);

  expect(result.checkedDays).toEqual([]);
});

test('reaching the goal completes the break, whatever the gaps', () => {
  const activeBreak = createBreak({ startDate, goalDays: 2, checkedDays: [startDate] });

  const result = applyDayCheck(activeBreak, { date: TODAY, isChecked: true }, NOW);

  expect(result).toMatchObject({ status: 'completed', endedAt: NOW });
});

test('removing a check reopens a completed break', () => {
  const completedBreak = createBreak({
    goalDays: 1,
    checkedDays: [TODAY],
    status: 'completed',
    endedAt: NOW,
  });

  const result = applyDayCheck(completedBreak, { date: TODAY, isChecked: false }, NOW);

  expect(result).toMatchObject({ status: 'active', endedAt: null, checkedDays: [] });
});

test('an ended break does not change', () => {
  const endedBreak = createBreak({ status: 'ended', endedAt: NOW });

  expect(applyDayCheck(endedBreak, { date: TODAY, isChecked: true }, NOW)).toBe(endedBreak);
});

test.each([
  ['2026-10-11', 'Choose a date within 90 days of today.'],
  ['2026-10-12', null],
  ['2027-04-10', null],
  ['2027-04-11', 'Choose a date within 90 days of today.'],
])('the error for a start on %s is %s', (date, expectedError) => {
  expect(getStartDateError(date, TODAY)).toBe(expectedError);
});
