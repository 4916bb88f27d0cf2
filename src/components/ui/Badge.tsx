import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TONE_STYLES, type Tone } from './tones';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const { containerClass, color } = TONE_STYLES[tone];
  return (
    <View className={`max-w-full self-start rounded-[12px] px-2.5 py-1 ${containerClass}`}>
      <Text variant="labelStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}
