import { describeRemainingTime, formatRemainingTime } from '@/src/lib/coping/formatRemainingTime';

test.each([
  [120, '2:00 left', 'About 2 minutes left'],
  [65, '1:05 left', 'About 1 minute left'],
  [9, '0:09 left', 'Less than a minute left'],
])('%i seconds is shown as "%s" and read as "%s"', (seconds, expectedText, expectedLabel) => {
  expect(formatRemainingTime(seconds)).toBe(expectedText);
  expect(describeRemainingTime(seconds)).toBe(expectedLabel);
});
