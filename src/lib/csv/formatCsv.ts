import { asyncLoop } from '@noble/hashes/utils.js';
import Papa from 'papaparse';

import { TIME_SLICE_MS } from '@/src/lib/backup/timeSlice';

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Papa compiles its options on every call, so rows go to it in batches. */
const BATCH_ROW_COUNT = 100;

/**
 * Text that a spreadsheet would evaluate as a formula, or convert to a date (an amount of `1/2` or
 * `2-3`). Papa's default pattern misses a formula that contains a line break.
 */
const ESCAPED_TEXT_PATTERN = /^[\t\r]|^\s*[=+\-@]|^\s*\d+[/-]\d+\s*$/;

type CsvCell = string | number | null | undefined;
export type CsvColumn<Item> = [header: string, getCell: (item: Item) => CsvCell];

/** Returns RFC 4180 CSV with a header and one row per item. It yields to the event loop. */
export async function formatCsv<Item>(items: Item[], columns: CsvColumn<Item>[]): Promise<string> {
  const batches = [formatRows([columns.map(([header]) => header)])];
  await asyncLoop(Math.ceil(items.length / BATCH_ROW_COUNT), TIME_SLICE_MS, (batchIndex) => {
    const batch = items.slice(batchIndex * BATCH_ROW_COUNT, (batchIndex + 1) * BATCH_ROW_COUNT);
    batches.push(formatRows(batch.map((item) => columns.map(([, getCell]) => getCell(item)))));
  });
  return BYTE_ORDER_MARK + batches.join(LINE_BREAK) + LINE_BREAK;
}

function formatRows(rows: CsvCell[][]): string {
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: ESCAPED_TEXT_PATTERN });
}

export function formatBooleanCell(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** Joins with a vertical bar: a spreadsheet may split cells at a semicolon. */
export function formatListCell(ids: string[], getLabel: (id: string) => string): string {
  return ids.map(getLabel).join(' | ');
}
