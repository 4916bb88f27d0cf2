import type { OcrLine } from './ocrLine';

/** No line of a label is longer. The limit also bounds the cost of every pattern. */
export const MAX_LINE_LENGTH = 300;

const DASH = /[\u2010-\u2015\u2212]/g;
const APOSTROPHE = /[‘’`]/g;
const DELTA_SIGN = /[δ∆△▲]/g;
const DIACRITIC = /[\u0300-\u036f]/g;
const NUMBER_WITH_LETTERS =
  /(?<![a-z\d])(?:[\dolis]{1,3}[.,][\dolis]{1,3}|[\dol]{1,3}|\d{0,2}s[0o]?(?=mg))(?= ?(?:%|mg))/g;
const DIGIT_BY_LETTER: Record<string, string> = { o: '0', l: '1', i: '1', s: '5' };

/** Applied in order to lowercase text. */
const REPAIRS = {
  total: [/(?<![a-z])(?:[t7][o0a][tl1if][ao4][l1i|!\]]|t[o0]ta(?![a-z])|tot\.|ttl\b)/g, 'total'],
  thc: [/(?<![a-z\d.])(?:t ?h ?c|t\.h\.c\.?|[1i7]hc|t[mn]c|th[g€(])(?=a?(?![a-z]))/g, 'thc'],
  thcAsWord: [/(?<=total ?)the(?![a-z])|\bthe(?=a?:? ?\d{1,2}\.\d{1,3} ?%)/g, 'thc'],
  cbd: [/(?<![a-z])(?:[cg€] ?[b8r] ?d|c[b8][o0p])(?=a?(?![a-z]))/g, 'cbd'],
  milligram: [/(?<=[\d ])(?:rng|m[qj9]|mgs)(?![a-z\d])/g, 'mg'],
  milliliter: [/(?<=\d ?|mg\/)m[i1!|](?![a-z\d])/g, 'ml'],
  perGram: [/mg ?[/l1i|] ?(?:gram|gm|[gq9])(?![a-z\d])/g, 'mg/g'],
  thousandsSeparator: [/(?<=\b[1-9]),(?=\d{3}(?:\.\d+)? ?mg(?!\/g))/g, ''],
  splitDecimal: [
    /(?<![\d.,])(\d{1,3})(?: ?\. ?| ?,|, (?=\d\d? ?%))(?=\d{1,3}(?![\d.,]\d))/g,
    '$1.',
  ],
  percentSignAsDigits: [
    /(\d\.\d\d?)(?: (?:[\do]{2}|\d%|%[\do%]|[°o]\/[o0]))(?=$| (?!mg|%))/g,
    '$1%',
  ],
  attachedPercentSignAsDigits: [/(\d\.\d\d)96(?![\d%])/g, '$1%'],
  lostDecimalPoint: [/(?<![\d.])0 ?(\d{2,3})(?= ?%)/g, '0.$1'],
} satisfies Record<string, [RegExp, string]>;

/** Unifies Unicode variants and keeps case and accents, so the result is fit for a name. */
function cleanText(text: string): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[™®©]/g, '')
    .normalize('NFKC')
    .replace(DASH, '-')
    .replace(APOSTROPHE, "'")
    .trim();
}

/** Returns the non-empty lines of `lines`, cleaned and with line breaks resolved. */
export function cleanLines(lines: OcrLine[]): OcrLine[] {
  return lines
    .flatMap((line) =>
      line.text.includes('\n') ? line.text.split('\n').map((text) => ({ text })) : [line],
    )
    .map((line) => ({ ...line, text: cleanText(line.text) }))
    .filter((line) => line.text !== '');
}

/** Returns lowercase text without accents and with single spaces. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(DIACRITIC, '').toLowerCase().replace(/\s+/g, ' ');
}

function replaceLettersWithDigits(numberText: string): string {
  return numberText.replace(/[olis]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Returns folded text with the usual OCR errors in keywords, units and numbers repaired. */
export function normalizePotencyText(text: string): string {
  const foldedText = foldText(text)
    .replace(DELTA_SIGN, 'd')
    .replace(NUMBER_WITH_LETTERS, replaceLettersWithDigits);
  return Object.values(REPAIRS).reduce(
    (repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement),
    foldedText,
  );
}
