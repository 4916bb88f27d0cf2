import * as Speech from 'expo-speech';
import { useEffect, useEffectEvent } from 'react';

import type { BreathPhase, Cue } from '@/src/lib/coping/timeline';
import { useSetting } from '@/src/stores/settingsStore';

import { useHaptics } from './useHaptics';
import { useAnnouncement } from './useScreenReader';

const SPEECH_OPTIONS = { language: 'en-US', rate: 0.85 };

/**
 * Plays the haptic and the speech of `cue` when it starts or resumes. Pass null while paused.
 * A screen reader announces every cue and replaces spoken guidance, so that two voices never overlap.
 */
export function useCueFeedback(cue: Cue | null, isScreenReaderEnabled: boolean): void {
  const playHaptic = useHaptics();
  const shouldSpeak = useSetting('spokenGuidanceEnabled') && !isScreenReaderEnabled;

  useAnnouncement(cue ? cue.speech : 'Paused');

  const playBreathHaptic = useEffectEvent((phase: BreathPhase) =>
    playHaptic(phase === 'hold' ? 'select' : phase),
  );
  useEffect(() => {
    if (cue?.breathPhase) playBreathHaptic(cue.breathPhase);
  }, [cue]);

  useEffect(() => {
    if (!shouldSpeak || !cue?.speech) return;
    Speech.speak(cue.speech, SPEECH_OPTIONS);
    // Utterances queue and Android cannot pause one, so each is stopped before the next.
    return () => void Speech.stop();
  }, [shouldSpeak, cue]);
}
