import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

import { Text } from './Text';

type Props = {
  value: number;
  /** An index (0–4) of the theme's severity scale. */
  colorIndex: number;
};

export function SeverityTile({ value, colorIndex }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="min-h-11 min-w-11 items-center justify-center rounded-tile px-1"
      style={{ backgroundColor: colors.severity[colorIndex] }}
    >
      <Text variant="section" style={{ color: colors.onSeverity[colorIndex] }}>
        {value}
      </Text>
    </View>
  );
}
