/** Returns a value that moves from 0 to 1 and back once per `periodMs`. */
export function computeOscillation(timeMs: number, periodMs: number): number {
  'worklet';
  return (1 - Math.cos((2 * Math.PI * timeMs) / periodMs)) / 2;
}

/** Returns a value that rises from 0 to 1 and restarts once per `periodMs`. */
export function computeLoopProgress(timeMs: number, periodMs: number): number {
  'worklet';
  return (timeMs % periodMs) / periodMs;
}
