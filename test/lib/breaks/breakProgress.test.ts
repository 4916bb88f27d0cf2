import { formatBreakDay, formatCheckedDays, getDayNumber } from '@/src/lib/breaks/breakProgress';
import { toLocalDate } from '@/src/lib/dates/localDate';
import { createBreak, TODAY } from '@/test/support/factories';

test.each([
  ['the start date', '2027-01-10', '2027-01-10T00:00:00-08:00', 1],
  ['the end of the 23-hour day', '2027-03-13', '2027-03-14T23:59:00-07:00', 2],
  ['the midnight after the 23-hour day', '2027-03-13', '2027-03-15T00:00:00-07:00', 3],
  ['the end of the 25-hour day', '2026-10-31', '2026-11-01T23:59:00-08:00', 2],
  ['the midnight after the 25-hour day', '2026-10-31', '2026-11-02T00:00:00-08:00', 3],
  ['the day after a leap day', '2028-02-28', '2028-03-01T12:00:00-08:00', 3],
])('the day number is right at %s', (_case, startDate, timestamp, expectedDayNumber) => {
  expect(getDayNumber(startDate, toLocalDate(new Date(timestamp)))).toBe(expectedDayNumber);
});

test.each([
  ['2026-12-31', 'Day 11'],
  ['2027-01-10', 'Day 1'],
  ['2027-01-11', 'Starts tomorrow'],
  ['2027-01-13', 'Starts in 3 days'],
])('a start on %s reads "%s"', (startDate, expectedText) => {
  expect(formatBreakDay(startDate, TODAY)).toBe(expectedText);
});

test('a goal of one day is singular', () => {
  expect(formatCheckedDays(createBreak({ goalDays: 1 }))).toBe('0 of 1 day checked');
});
