import type { PlaybackMotion } from '@/src/hooks/usePlaybackMotion';
import type { Cue } from '@/src/lib/coping/timeline';

export type AnimationProps = {
  /** The diameter of the circle that the animation fills. */
  size: number;
  cue: Cue;
  motion: PlaybackMotion;
};
