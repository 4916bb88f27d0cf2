import { isInSameColumn } from '@/src/lib/labels/ocrLine';
import { getLastItem, splitIntoRuns, type Run } from '@/src/lib/labels/splitIntoRuns';

import type { PairedRow } from './pairWithinRow';
import {
  createMeasurement,
  isAnalyte,
  isValue,
  type AnalyteToken,
  type Measurement,
  type Token,
  type ValueToken,
} from './tokens';

/** Consecutive rows whose unpaired tokens are all analytes or all values. */
type Block = { firstToken: Token; rows: Token[][]; firstRowIndex: number; lastRowIndex: number };

/** The rows that may lie between a column of analytes and its column of values. */
const MAX_COLUMN_GAP_ROW_COUNT = 6;
/** A block with more tokens than this is not searched for aligned pairs. */
const MAX_COLUMN_COUNT = 12;

function listBlocks(rows: PairedRow[]): Block[] {
  const entries = rows.flatMap(({ labels, values }, rowIndex) =>
    [values, labels].flatMap((tokens) =>
      tokens[0] ? { firstToken: tokens[0], tokens, rowIndex } : [],
    ),
  );
  return splitIntoRuns(
    entries,
    (previous, entry) =>
      entry.rowIndex === previous.rowIndex + 1 &&
      entry.firstToken.kind === previous.firstToken.kind,
  ).map((run) => ({
    firstToken: run[0].firstToken,
    rows: run.map((entry) => entry.tokens),
    firstRowIndex: run[0].rowIndex,
    lastRowIndex: getLastItem(run).rowIndex,
  }));
}

function canPair(upper: Block, lower: Block): boolean {
  const gapRowCount = lower.firstRowIndex - upper.lastRowIndex - 1;
  if (upper.firstToken.kind === lower.firstToken.kind) return false;
  // With frames, a line of another column can fall between the two.
  if (upper.firstToken.cell.frame) return gapRowCount <= 1;
  const isColumnPair = upper.rows.length > 1 && upper.rows.length === lower.rows.length;
  return gapRowCount <= (isColumnPair ? MAX_COLUMN_GAP_ROW_COUNT : 0);
}

/** "Cannabinoids" and "Terpenes" can be the title of a list instead of an analyte with a value. */
function isSectionTitle(token: Token): boolean {
  return isAnalyte(token) && (token.analyte === 'cannabinoids' || token.analyte === 'terpenes');
}

function pairByPosition(labels: AnalyteToken[], values: ValueToken[]): Measurement[] {
  return labels.flatMap((label, index) => {
    const value = values[index];
    return value && isInSameColumn(label.cell, value.cell) ? createMeasurement(label, value) : [];
  });
}

/** Pairs a value only where a single analyte is in its column, and that analyte is alone there. */
function pairByColumn(labels: AnalyteToken[], values: ValueToken[]): Measurement[] {
  if (labels.length > MAX_COLUMN_COUNT || values.length > MAX_COLUMN_COUNT) return [];
  return values.flatMap((value) => {
    const [label, ...otherLabels] = labels.filter(({ cell }) => isInSameColumn(cell, value.cell));
    return label && otherLabels.length === 0 ? createMeasurement(label, value) : [];
  });
}

function pairBlocks(labelBlock: Block, valueBlock: Block): Measurement[] {
  const labels = labelBlock.rows.flat().filter(isAnalyte);
  const valueRows = valueBlock.rows.map((row) => row.filter(isValue));
  const values = valueRows.flat();

  if (labels.length === values.length) return pairByPosition(labels, values);
  if (valueRows.every((row) => row.length === labels.length)) {
    return valueRows.flatMap((row) => pairByPosition(labels, row));
  }
  if (labelBlock.firstToken.cell.frame) return pairByColumn(labels, values);
  if (labels.length === valueRows.length) {
    return labels.flatMap(
      (label, index) => valueRows[index]?.map((value) => createMeasurement(label, value)) ?? [],
    );
  }

  return isSectionTitle(labelBlock.firstToken) && labels.length === values.length + 1
    ? pairByPosition(labels.slice(1), values)
    : [];
}

/** Blocks of analytes and of values alternate in `chain`, so an odd count leaves one unpaired. */
function pairChain(chain: Run<Block>): Measurement[] {
  const { firstToken } = chain[0];
  const hasUnpairedBlock = chain.length % 2 === 1;
  // "Terpenes, 0.8%, Myrcene, 0.4%, Limonene" does not show which analyte has no value.
  if (hasUnpairedBlock && chain.length > 3 && isSectionTitle(firstToken)) return [];

  const blocks = hasUnpairedBlock && isValue(firstToken) ? chain.slice(1) : chain;
  return blocks.flatMap((upper, index) => {
    const lower = blocks[index + 1];
    if (!lower || index % 2 === 1) return [];
    return isAnalyte(upper.firstToken) ? pairBlocks(upper, lower) : pairBlocks(lower, upper);
  });
}

/**
 * Pairs the analytes and values that are on separate rows: a value above or below its analyte, a
 * row of headers above rows of values, and a column of analytes read before its column of values.
 */
export function pairAcrossRows(rows: PairedRow[]): Measurement[] {
  return splitIntoRuns(listBlocks(rows), canPair).flatMap(pairChain);
}
