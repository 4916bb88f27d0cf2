import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_CLASS } from './Card';

/** A card of rows with a divider between them. Pass `false` for an absent row. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View className={`${CARD_CLASS} px-4`}>
      {rows.map((row, index) => (
        <View key={row.key} className={index === 0 ? 'border-t-0' : 'border-t border-border'}>
          {row}
        </View>
      ))}
    </View>
  );
}
