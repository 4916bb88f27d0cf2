import type { Analyte, Basis, TokenContent, Unit } from './tokens';

/** `read` returns null for text that carries no meaning and separates nothing. */
export type TokenRule = { pattern: RegExp; read: (match: RegExpExecArray) => TokenContent | null };

const UNITS: Partial<Record<string, Unit>> = {
  '%': 'percent',
  'mg/g': 'mgPerGram',
  'mg/ml': 'mgPerMl',
  mg: 'mg',
};

const UNIT = '%|mg/g|mg/ml|mg';
const NUMBER = String.raw`\d{1,4}(?:\.\d{1,4})?|\.\d{1,3}`;
const WORD_END = '(?![a-z])';
const TOTAL = String.raw`(?:total|max(?:imum)?|potential)(?: ?(?:active|potential|available))?[ .:-]{0,2}`;
const TOTAL_SUFFIX = String.raw`[ ,(-]{0,2}(?:totale?|max)(?! ?(?:thc|cbd|terp|cann))`;
const DELTA = '(?:delta|[da4^])[ -]?';
const DELTA_9 = `(?:${DELTA}9|[da][sg]|[0o]9|9(?=-?thc))[ -]{0,3}`;
const ACID_SUFFIX = `(?:-?a|-?acid| a(?= ?[:\\d]))${WORD_END}`;
const TERPENES = 'te?r ?p(?:[a-z]ne?s?|enoids?|s)?';
const SERVING_NOUN =
  'serving|serv|srv|svg|dose|piece|pce?|unite?|portion|capsule|cap|softgel|soft ?gel|gummy|gummie|' +
  'chew|tablet|pill|mint|lozenge|square|cookie|dropper|activation|spray|ea';
const PACKAGE_NOUN =
  'package|packet|pack|pkg|pk|container|contenant|bottle|bag|box|tin|jar|bar|can|cartridge|emballage';
const PER = String.raw`(?:per|par|/|each|in (?:one|each|an?|1|this|the)) ?`;

function createRule(source: string, read: TokenRule['read']): TokenRule {
  return { pattern: new RegExp(source, 'y'), read };
}

function createWordRule(source: string): TokenRule {
  return createRule(source, () => ({ kind: 'word' }));
}

function createAnalyteRule(analyte: Analyte, source: string): TokenRule {
  return createRule(source, () => ({ kind: 'analyte', analyte }));
}

function createBasisRule(basis: Basis, source: string): TokenRule {
  return createRule(source, () => ({ kind: 'qualifier', basis }));
}

function createValue(amount: number | null, unitText = ''): TokenContent {
  return { kind: 'value', amount, unit: UNITS[unitText] };
}

/** A leading zero before another digit means that OCR lost the decimal point. */
function parseAmount(numberText = ''): number | null {
  return /^0\d/.test(numberText) ? null : Number(numberText);
}

/** Tried in order at each position of normalized text; the first match wins. */
export const TOKEN_RULES = {
  // "Total THC (formula)" is left to the next rule, because its value may be on another row.
  formulaLine: createRule(
    String.raw`^(?!total[^=]{0,70}$)[^:%]{0,40}[^\d]0?\.877(?! ?mg)[^:%]{0,30}$`,
    () => null,
  ),
  formula: createRule(
    String.raw`\([^:%]{0,30}(?:\.877|\+)[^:%]{0,30}\)|=[^:%]{0,30}\.877[^:%]{0,30}$`,
    () => null,
  ),
  tolerance: createRule(
    String.raw`(?:±|\+/?-|(?<=% )\+(?= ?\d\d ?%$)) ?(?:${NUMBER}) ?(?:${UNIT})?`,
    () => null,
  ),
  claim: createWordRule(
    '(?:high|low|moderate|no) ?-?(?:thc|cbd)|(?:thc|cbd)[ -]?(?:rich|dominant|free|infused)',
  ),
  limit: createWordRule(
    `(?:(?:less|more) ?than|up ?to|exceed|at ?least|[>≥]) ?(?:${NUMBER}) ?(?:${UNIT})?`,
  ),
  ratio: createWordRule(String.raw`(?:thc|cbd)(?: ?: ?(?:thc|cb[dgn]))+(?! ?:)|\d{1,3}:\d{1,3}\b`),
  terpeneHeading: createWordRule(
    `(?:top|dominant|primary|main|major|other|added) ?\\d? ?${TERPENES}|${TERPENES} ?profile`,
  ),
  servingCount: createWordRule(`(?:${SERVING_NOUN}|gummie)e?s ?${PER}(?:${PACKAGE_NOUN})`),
  // Skipped, so that both amounts of "THC 100 mg, 10 pieces, 10 mg each" follow the analyte.
  pieceCount: createRule(
    String.raw`(?<=[|,(-] ?)\d{1,3} ?(?:pieces|pcs|count|ct)(?= ?[|,@-])`,
    () => null,
  ),

  otherCannabinoid: createAnalyteRule(
    'other',
    `(?:${TOTAL})?(?:${DELTA}(?:8|10)[ -]{0,3}thc|(?:${DELTA_9})?(?:thc|cbd)-?(?:va?|[pobh])${WORD_END}|` +
      `thc-?8(?![\\d.%])|(?:cb[gnclt]v?a?|hhc)${WORD_END})`,
  ),
  thcAcid: createAnalyteRule('thcAcid', `(?:${TOTAL})?(?:${DELTA_9})?thc${ACID_SUFFIX}`),
  cbdAcid: createAnalyteRule('cbdAcid', `(?:${TOTAL})?cbd${ACID_SUFFIX}`),
  thcTotal: createAnalyteRule('thcTotal', `${TOTAL}(?:${DELTA_9})?thc|thc${TOTAL_SUFFIX}`),
  cbdTotal: createAnalyteRule('cbdTotal', `${TOTAL}cbd|cbd${TOTAL_SUFFIX}`),
  thcDelta9: createAnalyteRule(
    'thcDelta9',
    `${DELTA_9}thc|(?:thc[9s]|thc[ (-]{1,2}${DELTA}9|(?:delta[ -]?|d)9)(?![\\d.%]| ?mg| %)`,
  ),
  thc: createAnalyteRule('thc', 'thc|tetrahydrocannabinol'),
  cbd: createAnalyteRule('cbd', 'cbd|cannabidiol'),
  terpenes: createAnalyteRule('terpenes', `(?:${TOTAL})?${TERPENES}(?: ?totaux)?${WORD_END}`),
  cannabinoids: createAnalyteRule(
    'cannabinoids',
    `(?:${TOTAL})?cannabino[a-z]{2,4}|tac${WORD_END}`,
  ),
  otherAnalyte: createAnalyteRule(
    'other',
    `(?:(?:alpha|beta|trans|[abdαβ])[ -]{1,2})?(?:[a-z]{2,12}(?:ene|[lo0]ol|[idn]ol)|moisture)${WORD_END}`,
  ),

  notDetected: createRule(
    `(?:[<≤] ?[l1i]{1,2}[o0][qdog0]|b?loq|bql|blq|n[./]?d|non(?:e|-)? ?detect(?:ed)?|not ?detected)${WORD_END}`,
    () => createValue(0),
  ),
  notTested: createRule(`(?:not ?tested|n/?[ta])${WORD_END}`, () => createValue(null)),
  belowLimit: createRule(`[<≤«]=? ?(?:${NUMBER}) ?(${UNIT})?`, (match) => createValue(0, match[1])),
  range: createRule(
    `(?:${NUMBER}) ?(?:(${UNIT}) ?(?:-|~|to|a) ?(?:${NUMBER}) ?\\1|(?:-|~|to|a) ?(?:${NUMBER}) ?(${UNIT}))`,
    (match) => createValue(null, match[1] ?? match[2]),
  ),
  amountWithUnit: createRule(`(${NUMBER}) ?(${UNIT})`, (match) =>
    createValue(parseAmount(match[1]), match[2]),
  ),
  servingMultiplier: createBasisRule('serving', `\\d{1,3} ?[x×] ?(?=(?:${NUMBER}) ?mg)`),
  weight: createWordRule(`(?:${NUMBER}) ?(?:g|grams?|[o0]z|ml|fl)${WORD_END}`),
  // OCR reads "%" as "96", so "0.196" is as likely to be 0.1%.
  ambiguousDecimal: createRule(String.raw`\d{1,2}\.\d96(?![\d./-])`, () => createValue(null)),
  bareDecimal: createRule(String.raw`\d{1,3}\.\d{1,3}(?![\d./-])`, (match) =>
    createValue(parseAmount(match[0])),
  ),

  tableInteger: createRule(String.raw`^\d{1,4}$`, (match) => createValue(parseAmount(match[0]))),

  perServing: createBasisRule(
    'serving',
    `(?:${PER}(?:(?:${NUMBER}) ?(?:ml|g) ?)?(?:${SERVING_NOUN})|each|(?:serving|dose)(?! ?size))${WORD_END}`,
  ),
  // Without an amount after it, a serving size says nothing about the amounts on other rows.
  servingSize: createBasisRule(
    'serving',
    `(?:serving ?size|(?:one|1) (?:${SERVING_NOUN}))${WORD_END}(?=.{0,40}mg)`,
  ),
  otherServingSize: createWordRule('(?:serving|dose) ?size'),
  perPackage: createBasisRule(
    'package',
    `(?:${PER}(?:${PACKAGE_NOUN})|package|container)${WORD_END}`,
  ),
  unit: createRule(UNIT, (match) => ({ kind: 'qualifier', unit: UNITS[match[0]] })),
  filler: createRule(
    `(?:totale?|active|is|of|contains|content|potency|amount|approx|avg|est|by ?weight|wt|[a-z])${WORD_END}`,
    () => null,
  ),
  // OCR drops spaces, so a keyword also ends a word.
  word: createWordRule(String.raw`[a-z]+?(?=thc|cbd|total|[^a-z]|$)|\d+(?:[./,-]\d+)*`),
} satisfies Record<string, TokenRule>;
