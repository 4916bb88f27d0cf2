import { selectSessions } from '@/src/lib/insights/selectRecords';
import type { DateRange } from '@/src/types/common';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

export type Grouping = 'product' | 'method';
/** A `range` of null matches every date. */
export type WhatHelpsQuery = { conditionId: string; range: DateRange | null; grouping: Grouping };

const NO_PRODUCT_KEY = 'none';

/** Batches of one name share a key, ignoring case and spaces. Unnamed products never do. */
function getProductRowKey({ id, strain }: Product): string {
  const normalizedName = strain.toLowerCase().replace(/\s/g, '');
  return normalizedName === '' ? `id/${id}` : `name/${normalizedName}`;
}

/** Returns a function that gives the key of a session's row: its product name or its method. */
export function createRowKeyGetter(
  products: Product[],
  grouping: Grouping,
): (session: Session) => string {
  if (grouping === 'method') return ({ method }) => method;
  const keyByProductId = new Map<string | null, string>(
    products.map((product) => [product.id, getProductRowKey(product)]),
  );
  return ({ productId }) => keyByProductId.get(productId) ?? NO_PRODUCT_KEY;
}

/** Returns the sessions that match `query` and belong to the row with `rowKey`. */
export function selectRowSessions(
  sessions: Session[],
  products: Product[],
  { conditionId, range, grouping }: WhatHelpsQuery,
  rowKey: string,
): Session[] {
  const getRowKey = createRowKeyGetter(products, grouping);
  return selectSessions(sessions, range).filter(
    (session) => session.conditionIds.includes(conditionId) && getRowKey(session) === rowKey,
  );
}
