import type { ConditionCount } from '@/src/lib/insights/countConditions';
import { selectSessions } from '@/src/lib/insights/selectRecords';
import type { DateRange } from '@/src/types/common';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

import { computeConditionRows, type WhatHelpsRow } from './computeWhatHelps';

const MAX_CONDITION_COUNT = 3;

/** Returns the first product row of each of the three most frequent of `conditionCounts`. */
export function summarizeWhatHelps(
  sessions: Session[],
  products: Product[],
  range: DateRange,
  conditionCounts: ConditionCount[],
): { conditionId: string; row: WhatHelpsRow }[] {
  const conditions = conditionCounts.slice(0, MAX_CONDITION_COUNT);
  return computeConditionRows(selectSessions(sessions, range), products, conditions).flatMap(
    ({ conditionId, rows: [row] }) => (row ? { conditionId, row } : []),
  );
}
