import { METHOD_LABELS, PRODUCT_TYPE_LABELS } from '@/src/constants/labels';
import { getConditionName, getEffectLabel } from '@/src/lib/content/contentLabels';
import { getTimestampDate, getTimestampTime } from '@/src/lib/dates/localDate';
import { getProductName } from '@/src/lib/products/formatProduct';
import { formatHelped } from '@/src/lib/sessions/formatHelped';
import type { Journal } from '@/src/types/journal';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

import { formatBooleanCell, formatCsv, formatListCell, type CsvColumn } from './formatCsv';

type SessionRow = { session: Session; product: Product | undefined; startTimeMs: number };

const COLUMNS: CsvColumn<SessionRow>[] = [
  ['Date', ({ session }) => getTimestampDate(session.startedAt)],
  ['Time', ({ session }) => getTimestampTime(session.startedAt)],
  ['Time zone', ({ session }) => formatUtcOffset(session.startedAt)],
  ['Product', ({ product }) => product && getProductName(product)],
  ['Type', ({ product }) => product && PRODUCT_TYPE_LABELS[product.type]],
  ['THC (%)', ({ product }) => product?.thcPct],
  ['CBD (%)', ({ product }) => product?.cbdPct],
  ['Terpenes (%)', ({ product }) => product?.terpenesPct],
  ['THC per serving (mg)', ({ product }) => product?.thcMg],
  ['CBD per serving (mg)', ({ product }) => product?.cbdMg],
  ['Method', ({ session }) => METHOD_LABELS[session.method]],
  ['Amount', ({ session }) => session.amount],
  ['Used for', ({ session }) => formatListCell(session.conditionIds, getConditionName)],
  ['Effects', ({ session }) => formatListCell(session.effectIds, getEffectLabel)],
  ['Side effects', ({ session }) => formatListCell(session.sideEffectIds, getEffectLabel)],
  ['Helped (0-3)', ({ session }) => session.helped],
  ['Helped', ({ session }) => formatHelped(session.helped)],
  ['Label scanned', ({ session }) => formatBooleanCell(session.scanned)],
  ['Notes', ({ session }) => session.notes],
];

/** Returns one row per session, oldest first, with the date and time at which it was recorded. */
export function createSessionsCsv({
  sessions,
  products,
}: Pick<Journal, 'sessions' | 'products'>): Promise<string> {
  const productById = new Map<string | null, Product>(
    products.map((product) => [product.id, product]),
  );
  const rows = sessions.map((session) => ({
    session,
    product: productById.get(session.productId),
    startTimeMs: Date.parse(session.startedAt),
  }));
  rows.sort((first, second) => first.startTimeMs - second.startTimeMs);
  return formatCsv(rows, COLUMNS);
}

/** `UTC-08:00`, or `UTC`. */
function formatUtcOffset(timestamp: string): string {
  return timestamp.endsWith('Z') ? 'UTC' : `UTC${timestamp.slice(-6)}`;
}
