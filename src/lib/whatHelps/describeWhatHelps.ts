import type { IdCount } from '@/src/lib/collections/countIds';
import { getEffectLabel } from '@/src/lib/content/contentLabels';
import { formatProductPotency } from '@/src/lib/products/formatProduct';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';

import type { WhatHelpsRow } from './computeWhatHelps';

export const TOO_FEW_RATINGS_LABEL = 'Too few ratings to compare';

/** `6 of 8` */
export function formatHelpedRatio({ helpedCount, ratedCount }: WhatHelpsRow): string {
  return `${formatInteger(helpedCount)} of ${formatInteger(ratedCount)}`;
}

/** `Helped a lot or fully in 6 of 8` */
export function describeHelped(row: WhatHelpsRow): string {
  if (row.ratedCount === 0) return 'Not rated yet';
  return `Helped a lot or fully in ${formatHelpedRatio(row)}`;
}

/** `Less pain (13), moved more easily (9)`; empty if `effects` is. */
export function formatEffectCounts(effects: IdCount[]): string {
  return effects
    .map(({ id, count }, index) => {
      const label = getEffectLabel(id);
      return `${index === 0 ? label : label.toLowerCase()} (${formatInteger(count)})`;
    })
    .join(', ');
}

/** `Panic in 2 sessions` */
export function describeSideEffect({ id, count }: IdCount): string {
  return `${getEffectLabel(id)} in ${formatCount(count, 'session')}`;
}

/** `THC 6.2% · CBD 9.8%`, `THC 6.2% (latest of 3 batches)`, or the session count without a potency. */
export function describeRowSource(row: WhatHelpsRow, unitsPct: boolean): string {
  const potency = row.product ? formatProductPotency(row.product, unitsPct) : '';
  const batches = row.product && row.batchCount > 1 ? `${row.batchCount} batches` : '';
  if (!potency) return joinDetails([formatCount(row.sessionCount, 'session'), batches]);
  return batches ? `${potency} (latest of ${batches})` : potency;
}

/** Returns one line each for the effects, the other side effects and the unrated sessions, if any. */
export function listRowDetails(row: WhatHelpsRow): string[] {
  const unratedCount = row.sessionCount - row.ratedCount;
  const sideEffects = formatEffectCounts(row.otherSideEffects).toLowerCase();
  return [
    formatEffectCounts(row.effects),
    sideEffects && `Side effects: ${sideEffects}`,
    unratedCount > 0 ? `${formatCount(unratedCount, 'session')} not rated` : '',
  ].filter((detail) => detail !== '');
}
