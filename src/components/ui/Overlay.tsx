import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useAndroidBack } from '@/src/hooks/useAndroidBack';

type Props = {
  label: string;
  /** Called for Android's back button and for the screen reader's escape gesture. */
  onBack: () => void;
  children: ReactNode;
};

/** Covers its parent and dismisses the keyboard. Unlike `Modal`, it leaves the crisis bar usable. */
export function Overlay({ label, onBack, children }: Props): ReactElement {
  useAndroidBack(onBack);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-label={label}
      // A flattened view has no native view to receive the escape gesture.
      collapsable={false}
      onAccessibilityEscape={onBack}
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}
