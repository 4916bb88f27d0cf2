import { countDatesInBreaks, listBreakRanges } from '@/src/lib/insights/breakRanges';
import { createBreak, TODAY } from '@/test/support/factories';

const ENDED_BREAK = createBreak({
  startDate: '2026-12-28',
  status: 'ended',
  endedAt: '2027-01-02T20:00:00-08:00',
});
const ACTIVE_BREAK = createBreak({ startDate: '2027-01-08' });

test('breaks are clipped to the range', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-09' };

  expect(listBreakRanges([ENDED_BREAK, ACTIVE_BREAK], range, TODAY)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-02' },
    { startDate: '2027-01-08', endDate: '2027-01-09' },
  ]);
});

test('a break outside the range is left out', () => {
  const range = { startDate: '2027-01-03', endDate: '2027-01-07' };

  expect(listBreakRanges([ENDED_BREAK, ACTIVE_BREAK], range, TODAY)).toEqual([]);
});

test('the first and the last day of a break are in it', () => {
  const dates = ['2026-12-27', '2026-12-28', '2027-01-02', '2027-01-03'];

  expect(countDatesInBreaks(dates, [ENDED_BREAK], TODAY)).toBe(2);
});

test('a date in two breaks counts once', () => {
  const nextBreak = createBreak({ startDate: '2027-01-02' });

  expect(countDatesInBreaks(['2027-01-02'], [ENDED_BREAK, nextBreak], TODAY)).toBe(1);
});
