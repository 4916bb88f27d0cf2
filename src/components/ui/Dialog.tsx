import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/src/hooks/useScreenReader';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay } from './Overlay';
import { Text } from './Text';

const CONTAINER_STYLE = { flex: 1 };

type Props = {
  title: string;
  message?: string;
  /** Announced after `title`. Defaults to `message`. */
  spokenMessage?: string;
  onDismiss: () => void;
  children: ReactNode;
};

/** A sheet at the bottom of its parent. Screens open one through `showDialog`. */
export function Dialog({
  title,
  message,
  spokenMessage = message,
  onDismiss,
  children,
}: Props): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  useAnnouncement(spokenMessage ? `${title} ${spokenMessage}` : title);

  return (
    <Overlay label={title} onBack={onDismiss}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={CONTAINER_STYLE}>
        <View className="flex-1 justify-end bg-scrim">
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} className="min-h-4 grow" />
          <View className="w-full max-w-content shrink self-center rounded-t-[24px] bg-surface">
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-2 px-5 pt-6" style={{ paddingBottom: bottomInset + 16 }}>
                <View className="gap-2 pb-2">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {message ? <Text color="foregroundSecondary">{message}</Text> : null}
                </View>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Overlay>
  );
}
