import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';

import { LabelIllustration } from './LabelIllustration';

export function ScanIntroduction({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View className="gap-4 py-2">
      <LabelIllustration />
      <View className="gap-1 px-2">
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        <Text color="foregroundSecondary" className="text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
