const GRACE_PERIOD_MS = 60_000;

export type ClockReading = { wallClockMs: number; monotonicMs: number };

/**
 * Returns true if the app was in the background for long enough to lock. Neither clock suffices:
 * the user can set the wall clock, and the monotonic one can stop while the device sleeps.
 */
export function hasGracePeriodExpired(start: ClockReading, end: ClockReading): boolean {
  const wallClockElapsedMs = end.wallClockMs - start.wallClockMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallClockElapsedMs < 0 || Math.max(wallClockElapsedMs, monotonicElapsedMs) >= GRACE_PERIOD_MS
  );
}
