import { createIdCounter, type IdCounter } from '@/src/lib/collections/countIds';
import type { Session } from '@/src/types/session';

/** The rating "A lot". */
const MIN_HELPED_RATING = 2;

/** The running totals of the sessions that share a condition and a row key. */
export type Tally = {
  /** By local date and time. */
  latestSession: Session;
  productIds: Set<string>;
  sessionCount: number;
  ratedCount: number;
  helpedCount: number;
  effects: IdCounter;
  sideEffects: IdCounter;
};

/**
 * Returns the tallies of each of `conditionIds`, by row key. It reads `sessions` once, because a
 * pass per condition and statistic takes twice as long on a ten-year journal.
 */
export function tallySessions(
  sessions: Session[],
  conditionIds: string[],
  getRowKey: (session: Session) => string,
): Map<string, Map<string, Tally>> {
  const talliesByCondition = new Map(conditionIds.map((id) => [id, new Map<string, Tally>()]));
  sessions.forEach((session) => {
    const ids = session.conditionIds;
    for (let index = 0; index < ids.length; index += 1) {
      const conditionId = ids[index] as string;
      const tallyByKey = talliesByCondition.get(conditionId);
      const isRepeated = index > 0 && ids.indexOf(conditionId) < index;
      if (!tallyByKey || isRepeated) continue;
      const key = getRowKey(session);
      let tally = tallyByKey.get(key);
      if (!tally) {
        tally = createTally(session);
        tallyByKey.set(key, tally);
      }
      addSession(tally, session);
    }
  });
  return talliesByCondition;
}

function createTally(firstSession: Session): Tally {
  return {
    latestSession: firstSession,
    productIds: new Set(),
    sessionCount: 0,
    ratedCount: 0,
    helpedCount: 0,
    effects: createIdCounter(),
    sideEffects: createIdCounter(),
  };
}

function addSession(tally: Tally, session: Session): void {
  const { startedAt, productId, helped, effectIds, sideEffectIds } = session;
  if (startedAt >= tally.latestSession.startedAt) tally.latestSession = session;
  if (productId !== null) tally.productIds.add(productId);
  tally.sessionCount += 1;
  if (helped !== null) tally.ratedCount += 1;
  if (helped !== null && helped >= MIN_HELPED_RATING) tally.helpedCount += 1;
  if (effectIds.length > 0) tally.effects.addIds(effectIds);
  if (sideEffectIds.length > 0) tally.sideEffects.addIds(sideEffectIds);
}
