import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASS = 'rounded-card border border-border bg-surface';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASS} gap-3 p-4 ${className}`} {...props} />;
}
