import { countIds } from '@/src/lib/collections/countIds';
import type { Session } from '@/src/types/session';

export type ConditionCount = { conditionId: string; sessionCount: number };

/** Counts the sessions of each condition that has any, most frequent first. */
export function countConditions(sessions: Session[]): ConditionCount[] {
  return countIds(sessions, ({ conditionIds }) => conditionIds).map(({ id, count }) => ({
    conditionId: id,
    sessionCount: count,
  }));
}
