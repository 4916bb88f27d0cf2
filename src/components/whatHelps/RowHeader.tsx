import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { MethodTile } from '@/src/components/ui/MethodTile';
import { Text } from '@/src/components/ui/Text';
import type { WhatHelpsRow } from '@/src/lib/whatHelps/computeWhatHelps';

type Props = { row: WhatHelpsRow; subtitle: string; hasChevron: boolean };

export function RowHeader({ row, subtitle, hasChevron }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <MethodTile method={row.method} />
      <View className="flex-1">
        <Text variant="bodyStrong">{row.name}</Text>
        <Text variant="caption" color="foregroundMuted">
          {subtitle}
        </Text>
      </View>
      {hasChevron && <Icon name="chevron-forward" color="foregroundMuted" />}
    </View>
  );
}
