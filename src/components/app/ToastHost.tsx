import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { hideToast, useToastStore } from '@/src/stores/toastStore';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
/** Clears the tab bar. A one-button footer has this height too, so leaving it moves no toast. */
const MIN_CLEARED_HEIGHT = 80;
const GAP = 12;

export function ToastHost(): ReactElement | null {
  const { toast, footers } = useToastStore();
  const { bottom: bottomInset } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = MIN_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const clearedHeight = Math.max(MIN_CLEARED_HEIGHT, ...footers.map(({ height }) => height));

  return (
    <View
      className="pointer-events-none absolute left-0 right-0 px-5"
      style={{ bottom: bottomInset + clearedHeight + GAP }}
    >
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View className="max-w-full self-center rounded-tile bg-foreground px-4 py-3">
          <Text variant="captionStrong" color="background">
            {toast.message}
          </Text>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
