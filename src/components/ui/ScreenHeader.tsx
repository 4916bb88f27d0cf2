import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = { title: string; leading?: ReactNode; trailing?: ReactNode };

/** A centered title between two optional icon buttons. */
export function ScreenHeader({ title, leading, trailing }: Props): ReactElement {
  return (
    <View className="min-h-14 w-full max-w-content flex-row items-center self-center px-2.5 pt-1.5">
      <View className="w-11">{leading}</View>
      <Text
        role="heading"
        variant="section"
        maxFontSizeMultiplier={1.4}
        className="flex-1 py-1 text-center"
      >
        {title}
      </Text>
      <View className="w-11">{trailing}</View>
    </View>
  );
}
