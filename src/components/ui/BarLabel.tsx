import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = { label: string; valueLabel: string };

/** The name and the value above a horizontal bar. */
export function BarLabel({ label, valueLabel }: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueLabel}`}
      className="flex-row flex-wrap items-end justify-between gap-x-3"
    >
      <Text className="max-w-full">{label}</Text>
      <Text variant="bodyStrong" className="ml-auto">
        {valueLabel}
      </Text>
    </View>
  );
}
