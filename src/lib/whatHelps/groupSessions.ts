import { groupBy } from '@/src/lib/collections/groupBy';
import { selectSessions } from '@/src/lib/insights/selectRecords';
import type { DateRange } from '@/src/types/common';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

export type Grouping = 'product' | 'method';
export type WhatHelpsQuery = { conditionId: string; range: DateRange; grouping: Grouping };

const NO_PRODUCT_KEY = 'none';

/** Batches of one name share a key, ignoring case and spaces. Unnamed products never do. */
function getProductKey({ id, strain }: Product): string {
  const normalizedName = strain.toLowerCase().replace(/\s/g, '');
  return normalizedName === '' ? `id/${id}` : `name/${normalizedName}`;
}

/** Returns the sessions that match `query`, by the key of their product name or by their method. */
export function groupSessions(
  sessions: Session[],
  products: Product[],
  { conditionId, range, grouping }: WhatHelpsQuery,
): Map<string, Session[]> {
  const matchingSessions = selectSessions(
    sessions.filter(({ conditionIds }) => conditionIds.includes(conditionId)),
    range,
  );
  if (grouping === 'method') return groupBy(matchingSessions, ({ method }) => method);

  const keyByProductId = new Map<string | null, string>(
    products.map((product) => [product.id, getProductKey(product)]),
  );
  return groupBy(
    matchingSessions,
    ({ productId }) => keyByProductId.get(productId) ?? NO_PRODUCT_KEY,
  );
}
