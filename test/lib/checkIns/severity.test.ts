import { getSeverity, getSeverityColorIndex } from '@/src/lib/checkIns/severity';
import { createCheckIn } from '@/test/support/factories';

test('severity is the sum of the four clusters', () => {
  const checkIn = createCheckIn({ intrusion: 2, avoidance: 1, moodThinking: 3, alertness: 0 });

  expect(getSeverity(checkIn)).toBe(6);
});

test('a draft has no severity', () => {
  expect(getSeverity(createCheckIn({ status: 'draft' }))).toBeNull();
});

test.each([
  [0, 0],
  [2, 1],
  [8, 2],
  [13, 3],
  [16, 4],
])('severity %i has color index %i', (severity, colorIndex) => {
  expect(getSeverityColorIndex(severity)).toBe(colorIndex);
});
