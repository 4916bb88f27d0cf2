import { hasGracePeriodExpired } from '@/src/lib/lock/gracePeriod';

const START = { wallClockMs: 1_800_000_000_000, monotonicMs: 5000 };

test.each([
  ['just under a minute', 59_999, 59_999, false],
  ['a minute', 60_000, 60_000, true],
  ['an hour of device sleep, with the monotonic clock stopped', 3_600_000, 2000, true],
  ['the clock is set to before the start', -1, 10_000, true],
  ['the clock is set back to within the grace period', 20_000, 600_000, true],
])('after %s', (_case, wallClockElapsedMs, monotonicElapsedMs, expected) => {
  const end = {
    wallClockMs: START.wallClockMs + wallClockElapsedMs,
    monotonicMs: START.monotonicMs + monotonicElapsedMs,
  };

  expect(hasGracePeriodExpired(START, end)).toBe(expected);
});
