import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Applies the screen gutters, and centers the content on a tablet. */
export function ContentColumn({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`w-full max-w-content self-center px-5 ${className}`} {...props} />;
}
