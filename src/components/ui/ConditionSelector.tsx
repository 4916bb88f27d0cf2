import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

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
  const scrollRef = useRef<ScrollView>(null);
  // "All" can be chosen by a button elsewhere on the screen, while its chip is out of view.
  useEffect(() => {
    if (value === null) scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [value]);

  return (
    <ChipGroup scrollRef={scrollRef} label={label} role="radiogroup" layout="scroll">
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
