import { asyncLoop } from '@noble/hashes/utils.js';
import { csvFormatRow } from 'd3-dsv';

import { TIME_SLICE_MS } from '@/src/lib/backup/timeSlice';

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** Text that a spreadsheet would evaluate as a formula, or convert to a date (`1/2` or `2-3`). */
const ESCAPED_TEXT_PATTERN = /^[\t\r]|^\s*[=+\-@]|^\s*\d+[/-]\d+\s*$/;

type CsvCell = string | number | null | undefined;
export type CsvColumn<Item> = [header: string, getCell: (item: Item) => CsvCell];

/** Returns RFC 4180 CSV with a header and one row per item. It yields to the event loop. */
export async function formatCsv<Item>(items: Item[], columns: CsvColumn<Item>[]): Promise<string> {
  const cellGetters = columns.map(([, getCell]) => getCell);
  const lines = [csvFormatRow(columns.map(([header]) => header))];
  await asyncLoop(items.length, TIME_SLICE_MS, (index) => {
    const item = items[index] as Item;
    lines.push(csvFormatRow(cellGetters.map((getCell) => formatCell(getCell(item)))));
  });
  return BYTE_ORDER_MARK + lines.join(LINE_BREAK) + LINE_BREAK;
}

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  return ESCAPED_TEXT_PATTERN.test(cell) ? `'${cell}` : cell;
}

export function formatBooleanCell(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** Joins with a vertical bar: a spreadsheet may split cells at a semicolon. */
export function formatListCell(ids: string[], getLabel: (id: string) => string): string {
  return ids.map(getLabel).join(' | ');
}
