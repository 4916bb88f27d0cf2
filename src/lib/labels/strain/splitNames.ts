import { MAX_STRAIN_LENGTH } from '@/src/types/product';

import {
  COMPANY_WORD,
  FORM_WORD,
  LICENSE_WORD,
  NON_NAME_WORD,
  STRAIN_WORD,
} from './nameVocabulary';

const MAX_NAME_WORD_COUNT = 6;

const TYPE_MARK =
  /(?:[il1]nd[il1]ca|sat[il1]va|hybr[il1]de?)(?:[ -]{0,3}(?:dominant|dom\b|leaning|blend))?|\((?:[ishl1|]|[is]\/?h)?\)|\b(?:type|species|class):?/gi;
const QUANTITY =
  /(?:\d{1,2} ?x ?)?(?<![a-z\d#])(?:\d{0,4}[.,/])?\d{1,4} ?(?:g|gr|grams?|mg|ml|oz|pk|ct|pack|count)(?![a-z])|\b\d{1,2}[.,]\d ?9?$|\b\d{1,2}:\d{1,2}\b/gi;
const FORM = new RegExp(FORM_WORD.source, 'gi');
const SEPARATOR = /\s-+\s?|-+\s|[|•·*()[\]{}_~]|\s\/\s|\s(?=by\s)/i;
const EDGE_PUNCTUATION = /^[^A-Za-zÀ-ÿ\d]+|(?<=[A-Za-zÀ-ÿ\d])[^A-Za-zÀ-ÿ\d%]+$/g;
const NAME_CHARACTERS = /^[A-Za-zÀ-ÿ\d '#&.+!-]+$/;
const IDENTIFIER = /\d{5}|\d{2}[-./]\d{2}|\d\.\d|[a-z]\d{2,}-\d|\d[a-z]+\d/i;
const PRONOUNCEABLE_OR_CODE =
  /[aeiouy][a-z]{2}|[a-z][aeiouy][a-z]|[a-z]{2}[aeiouy]|^[A-Z]{2,4}[ #-]{0,2}\d|^[A-Z]{3,4}$/i;
/** What OCR makes of a barcode. */
const BARCODE_NOISE = /^[ilmnhuwvt1 ]+$|^(?:[a-z]{1,3} )+[a-z]{1,2}$/i;
const STREET_ADDRESS =
  /\b\d{1,5} ?(?:[a-z\d.]{1,15} ){1,4}(?:street|st|road|dr|lane|ln|way|trail|trl|pike|route|plaza)\b/i;
const GLUED_KEYWORD = /(cannabis|marijuana|flower|hybrid|indica|sativa|premium|warning)/gi;

const NAME_REPAIRS = {
  droppedSpace: [/(?<=[a-z]{3})(?=[A-Z]|\d{1,2}(?:\.\d)?g)/g, ' '],
  capitalIAsL: [/\bl(?=[cnst][a-z])/g, 'I'],
  capitalOAsZero: [/\b0(?=G\b|[a-z]{3})|(?<=[A-Z]{2})0(?=[A-Z])/g, 'O'],
} satisfies Record<string, [RegExp, string]>;

function repairName(text: string): string {
  return Object.values(NAME_REPAIRS).reduce(
    (repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement),
    text.replace(GLUED_KEYWORD, ' $1 ').replace(/\s+/g, ' '),
  );
}

/** True if `text` states a type, a form or a quantity, as the title of a product does. */
export function hasDescriptor(text: string): boolean {
  const repairedText = repairName(text);
  return [TYPE_MARK, FORM, QUANTITY].some((pattern) => repairedText.search(pattern) >= 0);
}

export function hasQuantity(text: string): boolean {
  return repairName(text).search(QUANTITY) >= 0;
}

export function hasTypeMark(text: string): boolean {
  return text.search(TYPE_MARK) >= 0;
}

/** Returns the phrases of `text` that remain between its separators, types, forms and quantities. */
export function splitPhrases(text: string): string[] {
  return repairName(text)
    .replace(/\bcannabis(?= co\b| company)/gi, '')
    .replace(TYPE_MARK, '|')
    .replace(QUANTITY, '|')
    .replace(FORM, '|')
    .split(SEPARATOR)
    .map((phrase) => phrase.replace(EDGE_PUNCTUATION, '').replace(/ +/g, ' '))
    .filter((phrase) => phrase !== '');
}

export function isCompany(phrase: string): boolean {
  return COMPANY_WORD.test(phrase) || LICENSE_WORD.test(phrase) || /^by /i.test(phrase);
}

/** True if `phrase` has the characters and the length of a name. */
function hasNameShape(phrase: string): boolean {
  return (
    phrase.length <= MAX_STRAIN_LENGTH &&
    phrase.split(' ').length <= MAX_NAME_WORD_COUNT &&
    NAME_CHARACTERS.test(phrase) &&
    PRONOUNCEABLE_OR_CODE.test(phrase) &&
    !IDENTIFIER.test(phrase) &&
    (STRAIN_WORD.test(phrase) || !BARCODE_NOISE.test(phrase))
  );
}

/** True if `phrase` can be a name. A strain word outweighs a keyword, as in "Potency OG". */
export function isName(phrase: string): boolean {
  const isShortStrain = STRAIN_WORD.test(phrase) && phrase.split(' ').length <= 2;
  return hasNameShape(phrase) && (isShortStrain || !isNonName(phrase));
}

/** True if `text` is part of a warning, a measurement or a record. */
export function isNonName(text: string): boolean {
  return NON_NAME_WORD.test(repairName(text)) || STREET_ADDRESS.test(text);
}
