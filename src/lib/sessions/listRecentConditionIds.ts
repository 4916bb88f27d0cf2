import type { Session } from '@/src/types/session';

const RECENT_SESSION_COUNT = 100;

/** Returns the conditions of the sessions logged last, most frequent first. */
export function listRecentConditionIds(sessions: Session[]): string[] {
  const countById = new Map<string, number>();
  for (const { conditionIds } of sessions.slice(-RECENT_SESSION_COUNT)) {
    for (const id of conditionIds) countById.set(id, (countById.get(id) ?? 0) + 1);
  }
  return [...countById].sort(([, countA], [, countB]) => countB - countA).map(([id]) => id);
}
