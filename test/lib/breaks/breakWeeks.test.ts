import { countBreakWeeks, getBreakWeek, getCurrentWeekIndex } from '@/src/lib/breaks/breakWeeks';
import { createBreak, TODAY } from '@/test/support/factories';

test.each([
  ['2027-02-01', 0],
  ['2027-01-04', 0],
  ['2027-01-03', 1],
])('with a start on %s, today is in week index %i', (startDate, expectedIndex) => {
  expect(getCurrentWeekIndex(startDate, TODAY)).toBe(expectedIndex);
});

test('the last week stops at the goal', () => {
  expect(getBreakWeek(createBreak({ goalDays: 9 }), 1, TODAY)).toEqual({
    dates: ['2027-01-17', '2027-01-18'],
    firstDayNumber: 8,
    lastDayNumber: 9,
  });
});

test('a break that runs past its goal lists the days up to today', () => {
  const activeBreak = createBreak({ goalDays: 7, startDate: '2027-01-02' });

  expect(countBreakWeeks(activeBreak, TODAY)).toBe(2);
  expect(getBreakWeek(activeBreak, 1, TODAY).dates).toEqual(['2027-01-09', '2027-01-10']);
});
