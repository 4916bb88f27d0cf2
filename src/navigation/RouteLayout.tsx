import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';

/** A route that gains focus appears under the button that opened it or closed the route above. */
export function RouteLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();

  return (
    <View className="flex-1">
      {children}
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}
