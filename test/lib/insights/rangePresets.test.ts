import { resolveRangePreset } from '@/src/lib/insights/rangePresets';
import { createCheckIn, createSession, TODAY } from '@/test/support/factories';

test.each([
  ['14', '2026-12-28'],
  ['30', '2026-12-12'],
  ['90', '2026-10-13'],
  ['all', TODAY],
] as const)('the preset %s of an empty journal runs from %s to today', (preset, startDate) => {
  expect(resolveRangePreset(preset, TODAY, [], [])).toEqual({ startDate, endDate: TODAY });
});

test('All starts with the first session or complete check-in', () => {
  const checkIns = [
    createCheckIn({ date: '2025-05-02' }),
    createCheckIn({ date: '2024-01-01', status: 'draft' }),
  ];
  const sessions = [createSession({ startedAt: '2025-05-01T23:30:00-07:00' })];

  expect(resolveRangePreset('all', TODAY, checkIns, sessions).startDate).toBe('2025-05-01');
});
