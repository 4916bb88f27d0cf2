import { formatBreakDates, listPastBreaks } from '@/src/lib/breaks/breakHistory';
import { createBreak, NOW, TODAY } from '@/test/support/factories';

test('lists past breaks with the latest start first, without the active one', () => {
  const breaks = [
    createBreak({ id: 'older', startDate: '2026-03-01', status: 'completed' }),
    createBreak({ id: 'active' }),
    createBreak({ id: 'newer', startDate: '2026-09-01', status: 'ended' }),
  ];

  expect(listPastBreaks(breaks).map(({ id }) => id)).toEqual(['newer', 'older']);
});

test.each([
  ['2026-12-30', 'Dec 30, 2026 to Jan 10, 2027'],
  ['2027-01-03', 'Jan 3 to Jan 10, 2027'],
  ['2027-01-10', 'Jan 10, 2027'],
  ['2027-01-20', 'Planned for Jan 20, 2027'],
])('a break from %s that was ended on January 10 reads "%s"', (startDate, expectedText) => {
  const endedBreak = createBreak({ startDate, status: 'ended', endedAt: NOW });

  expect(formatBreakDates(endedBreak, TODAY)).toBe(expectedText);
});

test('a break that was completed late ends on its last checked day', () => {
  const completedBreak = createBreak({
    startDate: '2027-01-01',
    goalDays: 2,
    checkedDays: ['2027-01-01', '2027-01-03'],
    status: 'completed',
    endedAt: NOW,
  });

  expect(formatBreakDates(completedBreak, TODAY)).toBe('Jan 1 to Jan 3, 2027');
});
