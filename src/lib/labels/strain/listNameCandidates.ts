import { isInSameColumn, type OcrLine, type Row } from '@/src/lib/labels/ocrLine';
import { splitIntoRuns } from '@/src/lib/labels/splitIntoRuns';

import { STRAIN_WORD } from './nameVocabulary';
import {
  hasDescriptor,
  hasQuantity,
  hasTypeMark,
  isCompany,
  isName,
  isNonName,
  splitPhrases,
} from './splitNames';

export type NameCandidate = {
  name: string;
  line: OcrLine;
  /** The next line, which often states the type or the form. Empty if it has a name of its own. */
  nextText: string;
  /** The number of potency lines and sentences, such as warnings, before this line. */
  precedingDetailCount: number;
};

/** A name is printed near the top. The limit also bounds the comparisons between lines. */
const MAX_LINE_COUNT = 60;
const MIN_SENTENCE_LENGTH = 60;
const MAX_WRAP_HEIGHT_RATIO = 1.3;
const MAX_WRAP_GAP_RATIO = 1;

const PRODUCT_KEY = /^(?:product|item|sample)(?: ?name)? ?:|^name ?:/i;
const FIELD_KEY = /^[^:]{2,25}:(?!\d)/;
const TRAILING_POTENCY = /\s(?:total\s?)?thc.{0,3}\d.*|\s\d{1,2}(?:\.\d{1,2})? ?% ?thc.*/i;
const OPEN_TITLE = /\s-\s[A-Za-z' ]{1,40}$/;
const TITLE_END = /^[A-Za-z' #\d]{1,30}\s-\s?\d/;
const SENTENCE_CONTINUATION = /^[a-z]{2,} [a-z]+ [a-z]/;
const POTENCY = /thc.{0,12}\d|\d.{0,12}thc/i;
const CROSS = /\s[x×]\s/i;

function isDetailLine({ text }: OcrLine): boolean {
  return text.length >= MIN_SENTENCE_LENGTH || POTENCY.test(text);
}

function isPlainName({ text }: OcrLine): boolean {
  return isName(text) && !hasDescriptor(text) && !isCompany(text);
}

function getLetterCase(text: string): 'upper' | 'lower' | 'mixed' {
  if (text === text.toUpperCase()) return 'upper';
  return text === text.toLowerCase() ? 'lower' : 'mixed';
}

/** True if one title continues from `upper` to `lower`. */
function isWrapped(upper: OcrLine, lower: OcrLine): boolean {
  if (OPEN_TITLE.test(upper.text) && TITLE_END.test(lower.text)) return true;
  if (!isPlainName(upper) || !isPlainName(lower)) return false;
  const isShort = `${upper.text} ${lower.text}`.split(' ').length <= 4;
  if (!isShort) return false;

  const [first, second] = [upper.frame, lower.frame];
  const isUpperStrain = STRAIN_WORD.test(upper.text);
  const isLowerOneWord = !lower.text.includes(' ');
  if (!first || !second) return isUpperStrain && isLowerOneWord && STRAIN_WORD.test(lower.text);

  const minHeight = Math.min(first.height, second.height);
  return (
    getLetterCase(upper.text) === getLetterCase(lower.text) &&
    Math.max(first.height, second.height) <= minHeight * MAX_WRAP_HEIGHT_RATIO &&
    second.y - first.y - first.height <= minHeight * MAX_WRAP_GAP_RATIO &&
    isInSameColumn(upper, lower) &&
    (isUpperStrain || isLowerOneWord)
  );
}

/** Drops the cells that are the value of a key in the cell before them, such as "Producer:". */
function removeFieldValues(row: Row): Row {
  return row.filter((_cell, index) => {
    const previousText = row[index - 1]?.text ?? '';
    return !previousText.endsWith(':') || PRODUCT_KEY.test(previousText);
  });
}

function listNames(text: string): string[] {
  const title = text.replace(PRODUCT_KEY, '').replace(TRAILING_POTENCY, '');
  const phrases = splitPhrases(title);
  const isLineage = CROSS.test(title) && !hasQuantity(title);
  if (FIELD_KEY.test(title) || isLineage || SENTENCE_CONTINUATION.test(title)) return [];
  // The rest of a sentence is no more a name than its keyword is.
  if (isNonName(title) && !hasTypeMark(title) && !STRAIN_WORD.test(phrases[0] ?? '')) return [];
  return phrases.filter((phrase) => isName(phrase) && !isCompany(phrase));
}

/** Returns, in reading order, every phrase that could be the name of a strain. */
export function listNameCandidates(rows: Row[]): NameCandidate[] {
  const cells = rows.flatMap(removeFieldValues).slice(0, MAX_LINE_COUNT);
  const lines = splitIntoRuns(cells, isWrapped).map((run) => ({
    text: run.map((cell) => cell.text).join(' '),
    frame: run[0].frame,
  }));
  return lines.flatMap((line, index) => {
    const nextText = lines[index + 1]?.text ?? '';
    return listNames(line.text).map((name) => ({
      name,
      line,
      nextText: listNames(nextText).length === 0 ? nextText : '',
      precedingDetailCount: lines.slice(0, index).filter(isDetailLine).length,
    }));
  });
}
