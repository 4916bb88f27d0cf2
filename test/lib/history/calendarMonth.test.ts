import { addMonthsToDate, listCalendarWeeks } from '@/src/lib/history/calendarMonth';

test('a month starts under its weekday', () => {
  const [firstWeek] = listCalendarWeeks('2027-01');

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test.each([
  ['2026-02', 28, 4],
  ['2024-02', 29, 5],
  ['2026-03', 31, 5],
  ['2027-01', 31, 6],
])('%s has %i distinct days in %i weeks', (month, dayCount, weekCount) => {
  const weeks = listCalendarWeeks(month);

  expect(new Set(weeks.flat().filter(Boolean)).size).toBe(dayCount);
  expect(weeks).toHaveLength(weekCount);
});

test.each([
  ['2027-01-10', -1, '2026-12-10'],
  ['2026-03-31', -1, '2026-02-28'],
  ['2026-12-29', 1, '2027-01-29'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expected);
});
