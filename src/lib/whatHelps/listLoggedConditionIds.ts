import { countConditions } from '@/src/lib/insights/countConditions';
import type { Session } from '@/src/types/session';

/** Returns the conditions that have a session, most frequent first but led by `firstConditionId`. */
export function listLoggedConditionIds(sessions: Session[], firstConditionId?: string): string[] {
  const conditionIds = countConditions(sessions).map(({ conditionId }) => conditionId);
  return [
    ...conditionIds.filter((id) => id === firstConditionId),
    ...conditionIds.filter((id) => id !== firstConditionId),
  ];
}
