import type { ReactElement } from 'react';

import { ConditionSelector } from '@/src/components/ui/ConditionSelector';
import { CONDITIONS } from '@/src/constants/content';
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
    <ConditionSelector
      label="Filter by condition"
      conditionIds={[null, ...conditionIds]}
      value={conditionId}
      onChange={onChange}
    />
  );
}
