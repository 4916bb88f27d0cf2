import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerFooter } from '@/src/stores/toastStore';

import { ContentColumn } from './ContentColumn';
import { DoubleTapGuard } from './DoubleTapGuard';

const CARET_CLEARANCE = 32;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

export type ScreenLayoutProps = {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
};

/**
 * A full-height layout with scrolling content. It does not depend on the navigator. It can appear
 * under a finger, so each mount ignores the second tap of a double tap.
 */
export function ScreenLayout({
  header,
  footer,
  scrollRef,
  children,
}: ScreenLayoutProps): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const visibleFooterHeight = footer ? footerHeight : 0;

  useEffect(() => registerFooter(visibleFooterHeight), [visibleFooterHeight]);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomInset }}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={visibleFooterHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        <ContentColumn className="grow gap-3 pb-5 pt-2">{children}</ContentColumn>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-background"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ContentColumn className="gap-2 py-3">{footer}</ContentColumn>
          </View>
        </KeyboardStickyView>
      )}
      <DoubleTapGuard />
    </View>
  );
}
