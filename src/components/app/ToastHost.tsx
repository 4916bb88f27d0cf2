import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { hideToast, useToastStore } from '@/src/stores/toastStore';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { bottom: bottomInset } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = MIN_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <View
      className="pointer-events-none absolute left-0 right-0 items-center px-5"
      style={{ bottom: bottomInset + BOTTOM_OFFSET }}
    >
      <View className="max-w-full rounded-tile bg-foreground px-4 py-3">
        <Text variant="captionStrong" color="background">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
