import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CoveredContext } from '@/src/hooks/useAndroidBack';

import { DoubleTapGuard } from './DoubleTapGuard';

type Props = { isCovered: boolean; children: ReactNode };

/**
 * Keeps `children` mounted beneath an overlay, hidden from screen readers and touches. The second
 * tap of a double tap that closes the overlay does not reach them.
 */
export function Layer({ isCovered, children }: Props): ReactElement {
  const isParentCovered = use(CoveredContext);
  const [wasCovered, setWasCovered] = useState(false);
  if (isCovered && !wasCovered) setWasCovered(true);

  return (
    <View
      aria-hidden={isCovered}
      // A flattened view would move its native children whenever `isCovered` changes.
      collapsable={false}
      className={`flex-1 ${isCovered ? 'pointer-events-none' : 'pointer-events-auto'}`}
    >
      <CoveredContext value={isCovered || isParentCovered}>{children}</CoveredContext>
      {wasCovered && !isCovered && <DoubleTapGuard />}
    </View>
  );
}
