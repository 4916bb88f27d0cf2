import { useEffect } from 'react';

import { MS_PER_SECOND } from '@/src/constants/time';
import type { Playback } from '@/src/lib/coping/playback';
import { advancePlayer, pausePlayer } from '@/src/stores/playerStore';

import { useAppStateChange } from './useAppStateChange';

/** Advances the player at each whole second of `playback`, and pauses it in the background. */
export function usePlaybackTimer({ status, originMs }: Playback): void {
  // iOS reports `inactive` for a Face ID prompt or Control Center, with the player still in view.
  useAppStateChange((appStatus) => {
    if (appStatus === 'background') pausePlayer();
  });

  useEffect(() => {
    if (status !== 'playing') return;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleAdvance(): void {
      const delayMs = MS_PER_SECOND - ((Date.now() - originMs) % MS_PER_SECOND);
      timer = setTimeout(() => {
        scheduleAdvance();
        advancePlayer();
      }, delayMs);
    }
    scheduleAdvance();
    return () => clearTimeout(timer);
  }, [status, originMs]);
}
