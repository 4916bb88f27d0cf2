import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** True beneath an overlay. `Layer` provides it. */
export const CoveredContext = createContext(false);

/** Handles Android's back button while `isEnabled` and not covered. The latest handler runs first. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  const isCovered = use(CoveredContext);
  useEffect(() => {
    if (!isEnabled || isCovered || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isCovered]);
}
