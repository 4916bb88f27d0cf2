import * as Speech from 'expo-speech';
import { useEffect, useEffectEvent } from 'react';

import type { Cue } from '@/src/lib/coping/timeline';
import { useSetting } from '@/src/stores/settingsStore';

import { useHaptics } from './useHaptics';
import { useAnnouncement, useIsScreenReaderEnabled } from './useScreenReader';

const SPEECH_OPTIONS = { language: 'en-US', rate: 0.85 };

/**
 * Plays the haptic and the speech of `cue` when it starts or resumes. Pass null while paused.
 * A screen reader announces every cue and replaces spoken guidance, so that two voices never overlap.
 */
export function useCueFeedback(cue: Cue | null): void {
  const playHaptic = useHaptics();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const shouldSpeak = useSetting('spokenGuidanceEnabled') && !isScreenReaderEnabled;
  const speech = cue?.speech;
  const breathPhase = cue?.breathPhase;

  useAnnouncement(cue ? speech : 'Paused');

  const playBreathHaptic = useEffectEvent((phase: NonNullable<Cue['breathPhase']>) =>
    playHaptic(phase === 'hold' ? 'select' : phase),
  );
  useEffect(() => {
    if (breathPhase) playBreathHaptic(breathPhase);
  }, [breathPhase]);

  useEffect(() => {
    if (!shouldSpeak || !speech) return;
    Speech.speak(speech, SPEECH_OPTIONS);
    // Utterances queue and Android cannot pause one, so each is stopped before the next.
    return () => void Speech.stop();
  }, [shouldSpeak, speech]);
}
