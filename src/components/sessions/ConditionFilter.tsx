import type { ReactElement } from 'react';

import { Chip } from '@/src/components/ui/Chip';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { CONDITIONS } from '@/src/constants/content';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { listRecentConditionIds } from '@/src/lib/sessions/listRecentConditionIds';
import type { Session } from '@/src/types/session';

type Props = {
  sessions: Session[];
  conditionId: string | null;
  onChange: (conditionId: string | null) => void;
};

/** Offers every condition, starting with those that recent `sessions` name most. */
export function ConditionFilter({ sessions, conditionId, onChange }: Props): ReactElement {
  const conditionIds = new Set([
    ...listRecentConditionIds(sessions),
    ...CONDITIONS.map(({ id }) => id),
  ]);

  return (
    <ChipGroup label="Filter by condition" role="radiogroup" layout="scroll">
      {[null, ...conditionIds].map((id) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={id === null ? 'All' : getConditionName(id)}
          isSelected={id === conditionId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}
