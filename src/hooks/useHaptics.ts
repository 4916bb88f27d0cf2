import * as Haptics from 'expo-haptics';

import { useSetting } from '@/src/stores/settingsStore';

const FEEDBACK_BY_INTENT = {
  select: () => Haptics.selectionAsync(),
  save: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  inhale: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  exhale: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
};

export type HapticIntent = keyof typeof FEEDBACK_BY_INTENT;

/** Returns a function that plays feedback if haptics are on. It never delays or fails an action. */
export function useHaptics(): (intent: HapticIntent) => void {
  const isEnabled = useSetting('hapticsEnabled');
  return (intent) => {
    if (isEnabled) FEEDBACK_BY_INTENT[intent]().catch(() => {});
  };
}
