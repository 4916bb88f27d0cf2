import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  interpolate,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import type { Playback } from '@/src/lib/coping/playback';
import type { Cue } from '@/src/lib/coping/timeline';

const REDUCED_MOTION_LEVEL = 0.75;

/** Both values stand still while paused, and are constant with reduced motion. */
export type PlaybackMotion = {
  /** The position in the timeline, updated on every frame. */
  timeMs: DerivedValue<number>;
  /** Eases from the cue's `startLevel` to its `endLevel`. */
  level: DerivedValue<number>;
};

export function usePlaybackMotion(playback: Playback, cue: Cue): PlaybackMotion {
  const isMotionReduced = useReducedMotion();
  const timeMs = useSharedValue(0);
  const { originMs, timeline } = playback;
  const pausedAtMs = playback.status === 'playing' ? null : playback.elapsedMs;

  useEffect(() => {
    if (isMotionReduced) return;
    const elapsedMs = pausedAtMs ?? Date.now() - originMs;
    timeMs.set(elapsedMs);
    if (pausedAtMs !== null) return;

    const duration = timeline.durationMs - elapsedMs;
    timeMs.set(withTiming(timeline.durationMs, { duration, easing: Easing.linear }));
    return () => cancelAnimation(timeMs);
  }, [isMotionReduced, originMs, pausedAtMs, timeline, timeMs]);

  const { startMs, endMs, startLevel, endLevel } = cue;
  const level = useDerivedValue(() => {
    if (isMotionReduced) return REDUCED_MOTION_LEVEL;
    const angle = interpolate(timeMs.get(), [startMs, endMs], [0, Math.PI], 'clamp');
    return interpolate(Math.cos(angle), [1, -1], [startLevel, endLevel]);
  });

  return { timeMs, level };
}
