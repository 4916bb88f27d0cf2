import { groupBy } from '@/src/lib/collections/groupBy';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { Session } from '@/src/types/session';

export type SessionListItem = { session: Session; isFirstOfDay: boolean; isLastOfDay: boolean };

/**
 * Returns the newest whole days that together hold at least `minCount` sessions, newest first.
 * A `conditionId` of null matches every session.
 */
export function listSessionItems(
  sessions: Session[],
  conditionId: string | null,
  minCount: number,
): SessionListItem[] {
  const candidates = selectNewestCandidates(sessions, conditionId, minCount);
  const days = [...groupBy(candidates, ({ startedAt }) => getTimestampDate(startedAt))];
  days.sort(([dateA], [dateB]) => (dateA < dateB ? 1 : -1));

  return days.flatMap(([, daySessions]) =>
    daySessions
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))
      .map((session, index) => ({
        session,
        isFirstOfDay: index === 0,
        isLastOfDay: index === daySessions.length - 1,
      })),
  );
}

/**
 * Returns, last stored first, every match from the earliest date among the last `minCount` stored.
 * Storage order is close to date order, so this spares sorting the whole journal.
 */
function selectNewestCandidates(
  sessions: Session[],
  conditionId: string | null,
  minCount: number,
): Session[] {
  const matches = conditionId
    ? sessions.filter(({ conditionIds }) => conditionIds.includes(conditionId))
    : sessions;
  // Twice `minCount` are sampled, so that a few backdated sessions do not move `minDate` far back.
  const sampledTimestamps = matches.slice(-2 * minCount).map(({ startedAt }) => startedAt);
  const minDate = getTimestampDate(sampledTimestamps.sort().at(-minCount) ?? '');
  return matches.filter(({ startedAt }) => startedAt >= minDate).reverse();
}
