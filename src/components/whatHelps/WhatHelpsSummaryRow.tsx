import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { getConditionName } from '@/src/lib/content/contentLabels';
import type { WhatHelpsRow } from '@/src/lib/whatHelps/computeWhatHelps';
import {
  describeHelped,
  describeSideEffect,
  TOO_FEW_RATINGS_LABEL,
} from '@/src/lib/whatHelps/describeWhatHelps';

import { RowHeader } from './RowHeader';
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
      <RowHeader row={row} subtitle={outcome} hasChevron />
      <SideEffectBadges sideEffects={row.prioritySideEffects} />
    </Touchable>
  );
}
