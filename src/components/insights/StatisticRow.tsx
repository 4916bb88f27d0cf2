import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';

type Props = { statistics: { label: string; value: string }[] };

export function StatisticRow({ statistics }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2 border-t border-border pt-3">
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="min-w-16 max-w-full grow items-center"
        >
          <Text variant="section" className="text-center">
            {value}
          </Text>
          <Text variant="caption" color="foregroundMuted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
