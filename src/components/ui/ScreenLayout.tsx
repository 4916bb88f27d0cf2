import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from './ContentColumn';

const CARET_CLEARANCE = 32;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

export type ScreenLayoutProps = {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
};

/** A full-height layout with scrolling content. It does not depend on the navigator. */
export function ScreenLayout({
  header,
  footer,
  scrollRef,
  children,
}: ScreenLayoutProps): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomInset }}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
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
    </View>
  );
}
