import { describeRemainingTime, formatRemainingTime } from '@/src/lib/coping/formatRemainingTime';

test.each([
  [120, '2:00 left'],
  [65, '1:05 left'],
  [9, '0:09 left'],
])('%i seconds is shown as "%s"', (seconds, expectedText) => {
  expect(formatRemainingTime(seconds)).toBe(expectedText);
});

test.each([
  [120, 'About 2 minutes left'],
  [65, 'About 1 minute left'],
  [9, 'Less than a minute left'],
])('%i seconds is read as "%s"', (seconds, expectedLabel) => {
  expect(describeRemainingTime(seconds)).toBe(expectedLabel);
});
