import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export type LargeTitleProps = { title: string; caption?: string; actions?: ReactNode };

export function LargeTitle({ title, caption, actions }: LargeTitleProps): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        {caption ? (
          <Text variant="caption" color="foregroundMuted">
            {caption}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {actions && <View className="flex-row items-center gap-3">{actions}</View>}
    </View>
  );
}
