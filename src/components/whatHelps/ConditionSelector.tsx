import type { ReactElement } from 'react';

import { Chip } from '@/src/components/ui/Chip';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { getConditionName } from '@/src/lib/content/contentLabels';

type Props = { conditionIds: string[]; value: string; onChange: (conditionId: string) => void };

export function ConditionSelector({ conditionIds, value, onChange }: Props): ReactElement {
  return (
    <ChipGroup label="Condition" role="radiogroup" layout="scroll">
      {conditionIds.map((conditionId) => (
        <Chip
          key={conditionId}
          role="radio"
          label={getConditionName(conditionId)}
          isSelected={conditionId === value}
          onPress={() => onChange(conditionId)}
        />
      ))}
    </ChipGroup>
  );
}
