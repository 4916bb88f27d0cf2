import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

export function LoadingScreen(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening your journal"
      className="flex-1 items-center justify-center"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
    </View>
  );
}
