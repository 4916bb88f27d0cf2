import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import type { Session } from '@/src/types/session';

/** UTC offsets differ by at most 26 hours, so a later instant is at most 2 local dates earlier. */
const MAX_DATE_SKEW_DAYS = 2;

/** Returns the session with the latest start instant. Of equal ones, the last stored wins. */
export function findLatestSession(sessions: Session[]): Session | undefined {
  // String comparison narrows the candidates, so that only a few timestamps are parsed.
  let maxTimestamp = '';
  for (const { startedAt } of sessions) if (startedAt > maxTimestamp) maxTimestamp = startedAt;
  if (maxTimestamp === '') return undefined;

  const minDate = addDaysToDate(maxTimestamp, -MAX_DATE_SKEW_DAYS);
  return sessions
    .filter(({ startedAt }) => startedAt >= minDate)
    .reduce((latest, session) =>
      Date.parse(session.startedAt) >= Date.parse(latest.startedAt) ? session : latest,
    );
}
