import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

type Props = Pick<ViewProps, 'onLayout'> & {
  title: string;
  description?: string;
  variant?: 'section' | 'overline';
  children: ReactNode;
};

export function Section({
  title,
  description,
  variant = 'section',
  onLayout,
  children,
}: Props): ReactElement {
  return (
    <View onLayout={onLayout} className="gap-3 pt-2">
      <View className="gap-0.5">
        <Text
          role="heading"
          variant={variant}
          color={variant === 'overline' ? 'foregroundMuted' : 'foreground'}
        >
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="foregroundMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
