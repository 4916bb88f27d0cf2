import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MethodTile } from '@/src/components/sessions/MethodTile';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { getConditionName } from '@/src/lib/content/contentLabels';
import type { WhatHelpsRow } from '@/src/lib/whatHelps/computeWhatHelps';
import {
  describeHelped,
  describeSideEffect,
  TOO_FEW_RATINGS_LABEL,
} from '@/src/lib/whatHelps/describeWhatHelps';

import { SideEffectBadges } from './SideEffectBadges';

type Props = { conditionId: string; row: WhatHelpsRow; onPress: () => void };

export function WhatHelpsSummaryRow({ conditionId, row, onPress }: Props): ReactElement {
  const conditionName = getConditionName(conditionId);
  const outcome = row.isComparable ? describeHelped(row) : TOO_FEW_RATINGS_LABEL;
  const sideEffectLabels = row.prioritySideEffects.map(describeSideEffect);

  return (
    <Touchable
      role="button"
      aria-label={[conditionName, row.name, outcome, ...sideEffectLabels].join(', ')}
      onPress={() => onPress()}
      className="gap-2 border-t border-border pt-3"
    >
      <Text variant="overline" color="foregroundMuted">
        {conditionName}
      </Text>
      <View className="flex-row items-center gap-3">
        <MethodTile method={row.method} />
        <View className="flex-1">
          <Text variant="bodyStrong">{row.name}</Text>
          <Text variant="caption" color="foregroundMuted">
            {outcome}
          </Text>
        </View>
        <Icon name="chevron-forward" color="foregroundMuted" />
      </View>
      <SideEffectBadges sideEffects={row.prioritySideEffects} />
    </Touchable>
  );
}
