import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay } from './Overlay';
import { Text } from './Text';

const CONTAINER_STYLE = { flex: 1 };
/** At a font scale of 1. In a shorter window, fixed buttons would leave no height for the text. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT = 200;

type Props = {
  title: string;
  message?: string;
  /** Announced after `title`. Defaults to `message`. */
  spokenMessage?: string;
  onDismiss: () => void;
  /** The buttons. They stay in view while the rest scrolls, if there is room for both. */
  actions: ReactNode;
  children?: ReactNode;
};

/** A sheet at the bottom of its parent. Screens open one through `showDialog`. */
export function Dialog({
  title,
  message,
  spokenMessage = message,
  onDismiss,
  actions,
  children,
}: Props): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  // Above the keyboard, fixed buttons would leave no height for the field and its results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow(MIN_FIXED_FOOTER_WINDOW_HEIGHT);
  const isFooterFixed = !isKeyboardVisible && !isShortWindow;
  useAnnouncement(spokenMessage ? `${title} ${spokenMessage}` : title);

  const footer = (
    <View
      className={`gap-2 border-t px-5 pt-2 ${isOverflowing ? 'border-border' : 'border-transparent'}`}
      style={{ paddingBottom: bottomInset + 16 }}
    >
      {actions}
    </View>
  );

  return (
    <Overlay label={title} onBack={onDismiss}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={CONTAINER_STYLE}>
        <View className="flex-1 justify-end bg-scrim">
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} className="min-h-4 grow" />
          <View className="w-full max-w-content shrink self-center rounded-t-[24px] bg-surface">
            <ScrollView
              tabIndex={0}
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            >
              <View className="gap-2 px-5 pt-6">
                <View className="gap-2 pb-2">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {message ? <Text color="foregroundSecondary">{message}</Text> : null}
                </View>
                {children}
              </View>
              {!isFooterFixed && footer}
            </ScrollView>
            {isFooterFixed && footer}
          </View>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Overlay>
  );
}
