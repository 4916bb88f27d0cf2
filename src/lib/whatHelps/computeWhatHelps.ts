import { CONDITIONS, PRIORITY_SIDE_EFFECT_IDS } from '@/src/constants/content';
import { METHOD_LABELS } from '@/src/constants/labels';
import { countIds, type IdCount } from '@/src/lib/collections/countIds';
import type { ConditionCount } from '@/src/lib/insights/countConditions';
import { selectSessions } from '@/src/lib/insights/selectRecords';
import { getProductName } from '@/src/lib/products/formatProduct';
import type { Product } from '@/src/types/product';
import type { Method, Session } from '@/src/types/session';

import { createRowKeyGetter, type Grouping, type WhatHelpsQuery } from './rowKeys';
import { tallySessions, type Tally } from './tallySessions';

export const MIN_COMPARABLE_RATING_COUNT = 3;
const MAX_LISTED_EFFECT_COUNT = 3;

export type WhatHelpsRow = {
  /** The `rowKey` of `selectRowSessions`. */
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

export interface ConditionRows extends ConditionCount {
  rows: WhatHelpsRow[];
}

/**
 * Returns one row per product name or method used for the condition in the range. Comparable rows
 * come first, by the share of ratings that helped; the rest follow by their number of ratings.
 */
export function computeWhatHelps(
  sessions: Session[],
  products: Product[],
  { conditionId, range, grouping }: WhatHelpsQuery,
): WhatHelpsRow[] {
  const getRowKey = createRowKeyGetter(products, grouping);
  const tallies = tallySessions(selectSessions(sessions, range), [conditionId], getRowKey);
  return createRows(tallies.get(conditionId), products, conditionId, grouping);
}

/** Returns the product rows of each of `conditions`, as `computeWhatHelps` does, over all `sessions`. */
export function computeConditionRows(
  sessions: Session[],
  products: Product[],
  conditions: ConditionCount[],
): ConditionRows[] {
  const conditionIds = conditions.map(({ conditionId }) => conditionId);
  const tallies = tallySessions(sessions, conditionIds, createRowKeyGetter(products, 'product'));
  return conditions.map(({ conditionId, sessionCount }) => ({
    conditionId,
    sessionCount,
    rows: createRows(tallies.get(conditionId), products, conditionId, 'product'),
  }));
}

function createRows(
  tallyByKey: Map<string, Tally> | undefined,
  products: Product[],
  conditionId: string,
  grouping: Grouping,
): WhatHelpsRow[] {
  const productById = new Map<string | null, Product>(products.map((item) => [item.id, item]));
  const isByMethod = grouping === 'method';

  return [...(tallyByKey ?? [])]
    .map(([key, tally]) => {
      const { method, productId } = tally.latestSession;
      const product = isByMethod ? undefined : productById.get(productId);
      return {
        key,
        name: isByMethod ? METHOD_LABELS[method] : getProductName(product),
        method,
        product,
        batchCount: tally.productIds.size,
        sessionCount: tally.sessionCount,
        ratedCount: tally.ratedCount,
        helpedCount: tally.helpedCount,
        isComparable: tally.ratedCount >= MIN_COMPARABLE_RATING_COUNT,
        ...listEffects(tally, conditionId),
      };
    })
    .sort(compareRows);
}

function listEffects(
  tally: Tally,
  conditionId: string,
): Pick<WhatHelpsRow, 'effects' | 'prioritySideEffects' | 'otherSideEffects'> {
  // A session for several conditions also lists the effects of the others.
  const conditionEffectIds = CONDITIONS.find(({ id }) => id === conditionId)?.effectIds ?? [];
  const sideEffects = tally.sideEffects.listCounts();
  return {
    effects: tally.effects
      .listCounts()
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
