import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
  announce(message: string): void;
}

export const deviceScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  subscribe(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
};
