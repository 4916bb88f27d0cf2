import { countIds } from '@/src/lib/collections/countIds';
import type { Session } from '@/src/types/session';

const RECENT_SESSION_COUNT = 100;

/** Returns the conditions of the sessions logged last, most frequent first. */
export function listRecentConditionIds(sessions: Session[]): string[] {
  const recentSessions = sessions.slice(-RECENT_SESSION_COUNT);
  return countIds(recentSessions, ({ conditionIds }) => conditionIds).map(({ id }) => id);
}
