import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type Props = { isCovered: boolean; children: ReactNode };

/** Keeps `children` mounted beneath an overlay, hidden from screen readers and touches. */
export function Layer({ isCovered, children }: Props): ReactElement {
  return (
    <View
      aria-hidden={isCovered}
      // A flattened view would move its native children whenever `isCovered` changes.
      collapsable={false}
      className={`flex-1 ${isCovered ? 'pointer-events-none' : 'pointer-events-auto'}`}
    >
      {children}
    </View>
  );
}
