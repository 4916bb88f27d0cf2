import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { findLatestSession } from '@/src/lib/sessions/findLatestSession';
import type { Session } from '@/src/types/session';

/** A rating recalled after more calendar days than this would be a guess. */
const MAX_SESSION_AGE_DAYS = 2;

/**
 * Returns the latest recent session that is unrated. The session `ratedSessionId` counts as
 * unrated, so that an answer just given can be seen and corrected.
 */
export function findSessionToRate(
  sessions: Session[],
  today: string,
  ratedSessionId: string | null,
): Session | undefined {
  const minDate = addDaysToDate(today, -MAX_SESSION_AGE_DAYS);
  return findLatestSession(
    sessions.filter(
      ({ id, startedAt, helped }) =>
        startedAt >= minDate && (helped === null || id === ratedSessionId),
    ),
  );
}
