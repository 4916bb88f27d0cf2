/** iOS wraps a number copied from Contacts in invisible directional marks. */
const DIRECTIONAL_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION = /(?:[,;]\s*)?(?:ext(?:ension)?\.?|x|#|[,;])\s*\d{1,6}#?\s*$/i;
/** The `(0)` of `+44 (0)20 …` is dialed only without the country code. */
const OPTIONAL_TRUNK_PREFIX = /^(\s*\+\d{1,3}\s*)\(0\)/;
const SEPARATORS = /[\s()./\-\u2010-\u2015]/g;

const COMPLETE_NUMBER_PATTERNS = [
  /^(?:\+?1)?[2-9]\d{9}$/, // North America, with an area code
  /^\+[2-9]\d{6,14}$/, // Any other country code
  /^0\d{8,14}$/, // A trunk or international prefix
  /^(?:[2-9]11|988)$/, // Service codes
];

/**
 * Returns the digits of `phoneText` for a `tel:` URL, with a leading `+` kept and an extension
 * dropped. Returns null unless the text is exactly one complete number: removing letters or
 * joining two numbers would dial a stranger, and `*` and `#` form carrier commands.
 */
export function toDialableNumber(phoneText: string): string | null {
  const number = phoneText
    .replace(DIRECTIONAL_MARKS, '')
    .replace(EXTENSION, '')
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '');
  return COMPLETE_NUMBER_PATTERNS.some((pattern) => pattern.test(number)) ? number : null;
}
