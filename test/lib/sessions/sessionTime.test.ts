import {
  applyPickedTime,
  formatStartTime,
  moveTimestampToDate,
  toWallClockDate,
} from '@/src/lib/sessions/sessionTime';

test('toWallClockDate reads as the time in the zone of the session', () => {
  expect(toWallClockDate('2027-01-09T23:30:00-10:00')).toEqual(new Date(2027, 0, 9, 23, 30));
});

test('moveTimestampToDate uses the UTC offset of the target date', () => {
  expect(moveTimestampToDate('2027-01-10T09:41:00-08:00', '2026-07-04')).toBe(
    '2026-07-04T09:41:00-07:00',
  );
});

describe('applyPickedTime', () => {
  test('keeps the offset of another zone for a time on the same day', () => {
    expect(applyPickedTime('2027-01-09T23:30:00-10:00', new Date(2027, 0, 9, 23, 15))).toBe(
      '2027-01-09T23:15:00-10:00',
    );
  });

  test('uses the local offset for another day', () => {
    expect(applyPickedTime('2027-01-09T23:30:00-10:00', new Date(2027, 0, 10, 8, 0))).toBe(
      '2027-01-10T08:00:00-08:00',
    );
  });

  test('follows a DST change within the day', () => {
    expect(applyPickedTime('2026-11-01T00:30:00-07:00', new Date(2026, 10, 1, 9, 0))).toBe(
      '2026-11-01T09:00:00-08:00',
    );
  });
});

test.each([
  ['2027-01-10T00:05:00-08:00', 'Today, 12:05 AM'],
  ['2027-01-09T23:30:00-10:00', 'Yesterday, 11:30 PM'],
  ['2027-01-08T19:30:00-08:00', 'Jan 8, 7:30 PM'],
  ['2026-12-29T15:10:00-08:00', 'Dec 29, 2026, 3:10 PM'],
])('formatStartTime shows %s as "%s"', (timestamp, expectedText) => {
  expect(formatStartTime(timestamp, '2027-01-10')).toBe(expectedText);
});
