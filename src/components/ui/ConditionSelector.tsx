import type { ReactElement } from 'react';

import { getConditionName } from '@/src/lib/content/contentLabels';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

type Props<Id> = {
  label: string;
  /** Null is the option "All". */
  conditionIds: Id[];
  value: Id;
  onChange: (conditionId: Id) => void;
};

export function ConditionSelector<Id extends string | null>({
  label,
  conditionIds,
  value,
  onChange,
}: Props<Id>): ReactElement {
  return (
    <ChipGroup label={label} role="radiogroup" layout="scroll">
      {conditionIds.map((conditionId) => (
        <Chip
          key={conditionId ?? 'all'}
          role="radio"
          label={conditionId === null ? 'All' : getConditionName(conditionId)}
          isSelected={conditionId === value}
          onPress={() => onChange(conditionId)}
        />
      ))}
    </ChipGroup>
  );
}
