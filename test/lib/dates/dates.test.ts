import { addDaysToDate, countRangeDays, createTrailingRange } from '@/src/lib/dates/dayIndex';
import { formatElapsedTime, formatRelativeDate, formatTime } from '@/src/lib/dates/formatDates';
import { toLocalDate, toTimestamp } from '@/src/lib/dates/localDate';

const LATE_EVENING = new Date('2027-01-10T07:30:00Z');

test('the local date is not the UTC date', () => {
  expect(toLocalDate(LATE_EVENING)).toBe('2027-01-09');
});

test('a timestamp carries the local offset', () => {
  expect(toTimestamp(LATE_EVENING)).toBe('2027-01-09T23:30:00-08:00');
});

test.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-06', 2, '2027-11-08'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test('a trailing range includes its end date', () => {
  expect(createTrailingRange('2027-01-10', 14).startDate).toBe('2026-12-28');
});

test('a range of one date counts one day', () => {
  expect(countRangeDays({ startDate: '2027-01-10', endDate: '2027-01-10' })).toBe(1);
});

test.each([
  ['00:05', '12:05 AM'],
  ['09:41', '9:41 AM'],
  ['12:00', '12:00 PM'],
  ['23:30', '11:30 PM'],
])('formats the time %s as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', 'Friday, January 8'],
  ['2026-12-29', 'Tuesday, December 29, 2026'],
])('formats %s as %s on January 10', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-10')).toBe(expected);
});

test.each([
  ['2027-01-09T23:33:00-08:00', 'just now'],
  ['2027-01-09T23:29:00-08:00', '1 minute ago'],
  ['2027-01-09T15:00:00-05:00', '11 hours ago'],
  ['2027-01-06T20:00:00-08:00', '3 days ago'],
])('formats %s as %s', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, LATE_EVENING)).toBe(expected);
});
