import { createTrailingRange } from '@/src/lib/dates/dayIndex';
import { createDateAxis, getCountAxisMax, listHorizontalTicks } from '@/src/lib/insights/chartAxes';
import { TODAY } from '@/test/support/factories';

test.each([
  [1, ['Jan 4', 'Jan 7', 'Today']],
  [30, ['Dec 12', 'Dec 27', 'Today']],
  [731, ['Jan 2025', 'Jan 2026', 'Today']],
])('a range of %i days has the labels %j', (dayCount, expectedLabels) => {
  const { ticks, formatTick } = createDateAxis(createTrailingRange(TODAY, dayCount), TODAY);

  expect(ticks.map(formatTick)).toEqual(expectedLabels);
});

test.each([
  [[0], 4],
  [[4, 1], 4],
  [[4.5], 8],
  [[29], 32],
  [[5617], 8000],
])('the axis for %j ends at %i', (counts, expectedMax) => {
  expect(getCountAxisMax(counts)).toBe(expectedMax);
});

test.each([
  [16, [0, 4, 8, 12, 16]],
  [12_000, [0, 6000, 12_000]],
])('a horizontal axis up to %i has the ticks %j', (maxValue, expectedTicks) => {
  expect(listHorizontalTicks(maxValue)).toEqual(expectedTicks);
});
