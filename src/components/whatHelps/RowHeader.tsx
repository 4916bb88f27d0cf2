import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { MethodTile } from '@/src/components/ui/MethodTile';
import type { WhatHelpsRow } from '@/src/lib/whatHelps/computeWhatHelps';

type Props = { row: WhatHelpsRow; subtitle: string; hasChevron: boolean };

export function RowHeader({ row, subtitle, hasChevron }: Props): ReactElement {
  return (
    <View className="-my-3">
      <ListRow
        title={row.name}
        subtitle={subtitle}
        leading={<MethodTile method={row.method} />}
        trailing={hasChevron && <Icon name="chevron-forward" color="foregroundMuted" />}
      />
    </View>
  );
}
