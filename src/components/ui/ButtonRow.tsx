import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[45%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
