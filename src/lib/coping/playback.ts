import { getNextStepStartMs, type Timeline } from './timeline';

/** Progress is derived from timestamps, so a late or missed timer does not accumulate error. */
export type Playback = {
  timeline: Timeline;
  /** `ended` was stopped by the user, and `finished` reached the end of `timeline`. */
  status: 'playing' | 'paused' | 'ended' | 'finished';
  /** The position in `timeline` at the last update. */
  elapsedMs: number;
  /** While playing, the epoch time that corresponds to position 0. */
  originMs: number;
};

export function createPlayback(timeline: Timeline, nowMs: number): Playback {
  return { timeline, status: 'playing', elapsedMs: 0, originMs: nowMs };
}

export function isPlaybackOver({ status }: Playback): boolean {
  return status === 'ended' || status === 'finished';
}

function seekPlayback(playback: Playback, elapsedMs: number, nowMs: number): Playback {
  const { durationMs } = playback.timeline;
  if (elapsedMs >= durationMs) return { ...playback, status: 'finished', elapsedMs: durationMs };
  return { ...playback, elapsedMs, originMs: nowMs - elapsedMs };
}

/** Updates the position to `nowMs`. A system clock that is set back does not rewind it. */
export function advancePlayback(playback: Playback, nowMs: number): Playback {
  if (playback.status !== 'playing') return playback;
  return seekPlayback(playback, Math.max(nowMs - playback.originMs, playback.elapsedMs), nowMs);
}

export function pausePlayback(playback: Playback, nowMs: number): Playback {
  const current = advancePlayback(playback, nowMs);
  return current.status === 'playing' ? { ...current, status: 'paused' } : current;
}

export function endPlayback(playback: Playback, nowMs: number): Playback {
  const current = advancePlayback(playback, nowMs);
  return current.status === 'finished' ? current : { ...current, status: 'ended' };
}

/** Continues from the current position, or from the start if `playback` is finished. */
export function resumePlayback(playback: Playback, nowMs: number): Playback {
  if (playback.status === 'playing') return playback;
  if (playback.status === 'finished') return createPlayback(playback.timeline, nowMs);
  return seekPlayback({ ...playback, status: 'playing' }, playback.elapsedMs, nowMs);
}

/** Skips the step that is on screen, which is the one at the last update. */
export function skipPlaybackStep(playback: Playback, nowMs: number): Playback {
  return seekPlayback(playback, getNextStepStartMs(playback.timeline, playback.elapsedMs), nowMs);
}
