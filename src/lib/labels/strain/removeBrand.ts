import { foldText } from '@/src/lib/labels/normalizeText';
import type { Row } from '@/src/lib/labels/ocrLine';

import { LICENSE_WORD, STRAIN_WORD } from './nameVocabulary';
import { isCompany, splitPhrases } from './splitNames';

const MAKER_KEY = /^.{0,24}?(?:\bby\b:?|(?:producer|brand|grower|cultivator|manufacturer) ?:) ?/i;
const MIN_FUZZY_WORD_LENGTH = 6;
const MAX_BRAND_COUNT = 10;

/** Equal, or long and different in one character, as two OCR readings of one word often are. */
function isSameWord(first: string, second: string): boolean {
  if (first.length !== second.length || first.length < MIN_FUZZY_WORD_LENGTH)
    return first === second;
  return [...first].filter((character, index) => character !== second[index]).length <= 1;
}

/** Returns the folded words of each company that the label names. */
export function listBrands(rows: Row[]): string[][] {
  return rows
    .flat()
    .flatMap(({ text }) =>
      MAKER_KEY.test(text) ? [text.replace(MAKER_KEY, '')] : splitPhrases(text).filter(isCompany),
    )
    .filter((company) => company.search(LICENSE_WORD) !== 0)
    .slice(0, MAX_BRAND_COUNT)
    .map((company) => foldText(company).split(' '));
}

/** Returns `name` without the leading words that it shares with one of `brands`. It may be empty. */
export function removeBrand(name: string, brands: string[][]): string {
  const words = name.split(' ');
  const sharedWordCounts = brands.map((brand) => {
    const index = words.findIndex(
      (word, wordIndex) => !isSameWord(foldText(word), brand[wordIndex] ?? ''),
    );
    return index === -1 ? words.length : index;
  });
  const sharedWordCount = Math.max(0, ...sharedWordCounts);
  const isCoincidence =
    sharedWordCount === 1 && words.length > 1 && STRAIN_WORD.test(words[0] ?? '');
  return isCoincidence ? name : words.slice(sharedWordCount).join(' ');
}
