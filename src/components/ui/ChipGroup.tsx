import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

type Props = {
  label: string;
  role?: 'group' | 'radiogroup';
  /** `scroll` is one line that extends under the screen's gutters. */
  layout?: 'wrap' | 'scroll';
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function ChipGroup({
  label,
  role = 'group',
  layout = 'wrap',
  scrollRef,
  children,
}: Props): ReactElement {
  if (layout === 'wrap') {
    return (
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    );
  }

  return (
    <View className="-mx-5">
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role={role} aria-label={label} className="flex-row gap-2 px-5">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
