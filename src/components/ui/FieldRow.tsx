import { Children, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

const MIN_FIELD_WIDTH = 136;

/** Lays fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="shrink grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}
