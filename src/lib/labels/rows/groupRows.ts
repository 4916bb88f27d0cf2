import { MAX_LINE_LENGTH } from '@/src/lib/labels/normalizeText';
import {
  getCenterY,
  getHorizontalOverlap,
  type FramedLine,
  type OcrLine,
  type Row,
} from '@/src/lib/labels/ocrLine';
import { getLastItem, splitIntoRuns } from '@/src/lib/labels/splitIntoRuns';

import { deskewLines } from './deskewLines';

/** The three limits are multiples of the smaller height of two lines. */
const MAX_BASELINE_OFFSET = 0.6;
const MAX_ROW_OVERLAP = 1;
const MAX_WORD_GAP = 1.2;

const MIN_ORIENTED_TEXT_LENGTH = 4;
const COLUMN_GAP = /\s{2,}|\t/;

function hasFrame(line: OcrLine): line is FramedLine {
  return line.frame !== undefined && line.frame.width > 0 && line.frame.height > 0;
}

function isHorizontal({ text, frame }: FramedLine): boolean {
  return text.length < MIN_ORIENTED_TEXT_LENGTH || frame.width > frame.height;
}

function isOnSameRow({ frame: first }: FramedLine, { frame: second }: FramedLine): boolean {
  const height = Math.min(first.height, second.height);
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <= height * MAX_BASELINE_OFFSET &&
    getHorizontalOverlap(first, second) <= height * MAX_ROW_OVERLAP
  );
}

function isWordGap({ frame: left }: FramedLine, { frame: right }: FramedLine): boolean {
  return -getHorizontalOverlap(left, right) <= Math.min(left.height, right.height) * MAX_WORD_GAP;
}

/** Sorts `row` from left to right and joins the fragments that are only a space apart. */
function joinFragments(row: FramedLine[]): Row {
  const sortedRow = [...row].sort((first, second) => first.frame.x - second.frame.x);
  return splitIntoRuns(sortedRow, isWordGap).map((fragments) => {
    const [first, last] = [fragments[0].frame, getLastItem(fragments).frame];
    return {
      text: fragments
        .map(({ text }) => text)
        .join(' ')
        .slice(0, MAX_LINE_LENGTH),
      frame: { ...first, width: last.x + last.width - first.x },
    };
  });
}

function groupFramedLines(lines: FramedLine[]): Row[] {
  const sortedLines = deskewLines(lines).sort(
    (first, second) => getCenterY(first.frame) - getCenterY(second.frame),
  );
  return splitIntoRuns(sortedLines, isOnSameRow).map(joinFragments);
}

function splitColumns({ text }: OcrLine): Row {
  return text.split(COLUMN_GAP).map((cellText) => ({ text: cellText }));
}

/**
 * Returns the rows from top to bottom. Where most lines have no usable frame, as in a sideways
 * photo, each line is a row and the order is kept.
 */
export function groupRows(lines: OcrLine[]): Row[] {
  const framedLines = lines.filter(hasFrame).filter(isHorizontal);
  if (framedLines.length <= lines.length / 2) return lines.map(splitColumns);

  const framedLineSet = new Set<OcrLine>(framedLines);
  const otherLines = lines.filter((line) => !framedLineSet.has(line));
  return [...groupFramedLines(framedLines), ...otherLines.map(splitColumns)];
}
