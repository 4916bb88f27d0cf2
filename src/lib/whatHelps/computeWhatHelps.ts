import { CONDITIONS, PRIORITY_SIDE_EFFECT_IDS } from '@/src/constants/content';
import { METHOD_LABELS } from '@/src/constants/labels';
import { countIds, type IdCount } from '@/src/lib/insights/countIds';
import { getProductName } from '@/src/lib/products/formatProduct';
import { findLatestSession } from '@/src/lib/sessions/findLatestSession';
import type { Product } from '@/src/types/product';
import type { Method, Session } from '@/src/types/session';

import { groupSessions, type WhatHelpsQuery } from './groupSessions';

export const MIN_COMPARABLE_RATING_COUNT = 3;
/** The rating "A lot". */
const MIN_HELPED_RATING = 2;
const MAX_LISTED_EFFECT_COUNT = 3;

export type WhatHelpsRow = {
  /** The key of the row's sessions in the result of `groupSessions`. */
  key: string;
  /** The label of the method, or the name of `product`. */
  name: string;
  /** The method of the latest session. */
  method: Method;
  /** The batch of the latest session. Undefined by method, and for sessions without a product. */
  product: Product | undefined;
  /** The number of distinct products among the sessions. */
  batchCount: number;
  sessionCount: number;
  /** Sessions that have a rating, and those of them that helped a lot or fully. */
  ratedCount: number;
  helpedCount: number;
  /** False below 3 ratings. */
  isComparable: boolean;
  /** The condition's three most frequent effects. */
  effects: IdCount[];
  /** Each of panic, anger and felt unsafe that occurred, in rated and unrated sessions alike. */
  prioritySideEffects: IdCount[];
  /** The three most frequent of the remaining side effects. */
  otherSideEffects: IdCount[];
};

/**
 * Returns one row per product name or method used for the condition in the range. Comparable rows
 * come first, by the share of ratings that helped; the rest follow by their number of ratings.
 */
export function computeWhatHelps(
  sessions: Session[],
  products: Product[],
  query: WhatHelpsQuery,
): WhatHelpsRow[] {
  const productById = new Map<string | null, Product>(products.map((item) => [item.id, item]));
  const isByMethod = query.grouping === 'method';

  return [...groupSessions(sessions, products, query)]
    .flatMap(([key, rowSessions]) => {
      const latestSession = findLatestSession(rowSessions);
      if (!latestSession) return [];
      const { method, productId } = latestSession;
      const product = isByMethod ? undefined : productById.get(productId);
      return {
        key,
        name: isByMethod ? METHOD_LABELS[method] : getProductName(product),
        method,
        product,
        batchCount: countBatches(rowSessions),
        ...countRatings(rowSessions),
        ...countEffects(rowSessions, query.conditionId),
      };
    })
    .sort(compareRows);
}

function countBatches(sessions: Session[]): number {
  const productIds = new Set(sessions.map(({ productId }) => productId));
  productIds.delete(null);
  return productIds.size;
}

function countRatings(
  sessions: Session[],
): Pick<WhatHelpsRow, 'sessionCount' | 'ratedCount' | 'helpedCount' | 'isComparable'> {
  const ratings = sessions.map(({ helped }) => helped).filter((helped) => helped !== null);
  return {
    sessionCount: sessions.length,
    ratedCount: ratings.length,
    helpedCount: ratings.filter((rating) => rating >= MIN_HELPED_RATING).length,
    isComparable: ratings.length >= MIN_COMPARABLE_RATING_COUNT,
  };
}

function countEffects(
  sessions: Session[],
  conditionId: string,
): Pick<WhatHelpsRow, 'effects' | 'prioritySideEffects' | 'otherSideEffects'> {
  // A session for several conditions also lists the effects of the others.
  const conditionEffectIds = CONDITIONS.find(({ id }) => id === conditionId)?.effectIds ?? [];
  const sideEffects = countSideEffects(sessions);
  return {
    effects: countIds(sessions, ({ effectIds }) => effectIds)
      .filter(({ id }) => conditionEffectIds.includes(id))
      .slice(0, MAX_LISTED_EFFECT_COUNT),
    prioritySideEffects: sideEffects.filter(isPrioritySideEffect),
    otherSideEffects: sideEffects
      .filter((sideEffect) => !isPrioritySideEffect(sideEffect))
      .slice(0, MAX_LISTED_EFFECT_COUNT),
  };
}

export function countSideEffects(sessions: Session[]): IdCount[] {
  return countIds(sessions, ({ sideEffectIds }) => sideEffectIds);
}

export function isPrioritySideEffect({ id }: IdCount): boolean {
  return PRIORITY_SIDE_EFFECT_IDS.includes(id);
}

/** Returns `helpedCount / ratedCount`, or 0 for a row without ratings. */
export function getHelpedShare({ helpedCount, ratedCount }: WhatHelpsRow): number {
  return ratedCount === 0 ? 0 : helpedCount / ratedCount;
}

function compareRows(first: WhatHelpsRow, second: WhatHelpsRow): number {
  if (first.isComparable !== second.isComparable) return first.isComparable ? -1 : 1;
  const shareDifference = first.isComparable ? getHelpedShare(second) - getHelpedShare(first) : 0;
  return (
    shareDifference || second.ratedCount - first.ratedCount || (first.key < second.key ? -1 : 1)
  );
}
