import { getLastItem, splitIntoRuns, type Run } from '@/src/lib/labels/splitIntoRuns';

import {
  createMeasurement,
  isAnalyte,
  isValue,
  type AnalyteToken,
  type Measurement,
  type Token,
  type ValueToken,
} from './tokens';

/** `labels` and `values` found no partner in the row and may have one in another. */
export type PairedRow = {
  measurements: Measurement[];
  labels: AnalyteToken[];
  values: ValueToken[];
};

/** An analyte in a cell with more other words than this is part of a sentence or a name. */
const MAX_LABEL_WORD_COUNT = 1;
const ANALYTE_BEFORE_SEPARATOR = /(?:thc|cbd) ?[|,•/+&] ?\d/i;

/** True for "21% THC 1% CBD": the phrase opens with a value and closes with an analyte. */
function isValueFirst(runs: Run<Token>[]): boolean {
  const [first, second, last] = [runs[0]?.[0], runs[1]?.[0], runs.at(-1)?.[0]];
  if (!first || !second || !last || !isValue(first)) return false;
  if (isAnalyte(last)) return true;

  // A closing value may restate the first: "21% THC (735 mg)".
  const isRestated = last.unit !== first.unit || last.basis !== first.basis;
  return runs.length === 3 && first.cell === second.cell && isRestated;
}

/** "THC/CBD 20%/1%" pairs by position. Otherwise the label at `nearestIndex` takes every value. */
function pairRuns(labelRun: Token[], valueRun: Token[], nearestIndex: 0 | -1): Measurement[] {
  const labels = labelRun.filter(isAnalyte);
  const values = valueRun.filter(isValue);
  const isParallel =
    labels.length === values.length && values.every(({ unit }) => unit === values[0]?.unit);
  return values.flatMap((value, index) => {
    const label = labels.at(isParallel ? index : nearestIndex);
    return label ? createMeasurement(label, value) : [];
  });
}

function pairLabelFirst(runs: Token[][]): PairedRow {
  return {
    measurements: runs.flatMap((run, index) => pairRuns(run, runs[index + 1] ?? [], -1)),
    labels: runs.at(-1)?.filter(isAnalyte) ?? [],
    values: runs[0]?.filter(isValue) ?? [],
  };
}

function pairValueFirst(runs: Token[][]): PairedRow {
  const measurements = runs.flatMap((run, index) =>
    pairRuns(runs[index + 1] ?? runs[index - 1] ?? [], run, 0),
  );
  return { measurements, labels: [], values: [] };
}

/**
 * The first analyte has no value where it heads a list ("Terpenes: 0.6% Limonene"), or where a
 * value-first list has lost its first value ("CBD | 5 mg THC").
 */
function removeListHeading(phrase: Run<Token>): Token[] {
  const [first, last] = [phrase[0], getLastItem(phrase)];
  if (!isAnalyte(first) || !isAnalyte(last) || first.cell !== last.cell) return phrase;
  const isList =
    (first.analyte === 'terpenes' && last.analyte === 'other') ||
    ANALYTE_BEFORE_SEPARATOR.test(first.cell.text);
  return isList && phrase.some(isValue) ? phrase.slice(1) : phrase;
}

function pairPhrase(phrase: Run<Token>): PairedRow {
  const runs = splitIntoRuns(
    removeListHeading(phrase),
    (previous, token) => previous.kind === token.kind,
  );
  return isValueFirst(runs) ? pairValueFirst(runs) : pairLabelFirst(runs);
}

function isCompleteCell(cellTokens: Token[]): boolean {
  return cellTokens.some(isAnalyte) && cellTokens.some(isValue);
}

/** A phrase ends at any other word, and around a cell that holds both an analyte and a value. */
function splitIntoPhrases(tokens: Token[]): Run<Token>[] {
  const cells = splitIntoRuns(tokens, (previous, token) => previous.cell === token.cell);
  return splitIntoRuns(cells, (previous, cell) =>
    isCompleteCell(previous) ? cell.every(isValue) : !isCompleteCell(cell),
  )
    .flatMap((cellGroup) =>
      splitIntoRuns(
        cellGroup.flat(),
        (previous, token) => previous.kind !== 'word' && token.kind !== 'word',
      ),
    )
    .filter((phrase) => phrase[0].kind !== 'word');
}

/** Pairs each analyte of one row with the values printed next to it. */
export function pairWithinRow(tokens: Token[]): PairedRow {
  const wordCounts = new Map<Token['cell'], number>();
  for (const { kind, cell } of tokens) {
    if (kind === 'word') wordCounts.set(cell, (wordCounts.get(cell) ?? 0) + 1);
  }
  const phrases = splitIntoPhrases(tokens.filter((token) => token.kind !== 'qualifier'));
  const pairedPhrases = phrases.map(pairPhrase);

  return {
    measurements: pairedPhrases.flatMap((phrase) => phrase.measurements),
    labels: pairedPhrases
      .flatMap((phrase) => phrase.labels)
      .filter((label) => (wordCounts.get(label.cell) ?? 0) <= MAX_LABEL_WORD_COUNT),
    values: pairedPhrases
      .flatMap((phrase) => phrase.values)
      .filter((value) => !wordCounts.has(value.cell)),
  };
}
