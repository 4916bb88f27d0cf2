import { foldText } from './normalizeText';
import type { Row } from './ocrLine';
import type { Measurement } from './potency/tokens';

export type LabelContext = {
  /** `unknown` is a cannabis label that names no form; `none` is not a cannabis label. */
  form: 'inhaled' | 'ingested' | 'topical' | 'unknown' | 'none';
  isSingleServing: boolean;
  isServingOneMl: boolean;
};

const CANNABIS_TERM = /cannabi|mari[jh]uana|thc|cbd|terpene|[il1]ndica\b|sat[il1]va|hybrid/;
const INHALED_FORM =
  /flower\b|pre-? ?rolls?|vape|vapori|cartridge|\bcart\b|dry ?leaf|dried ?cannabis ?\/|shatter|badder|inhal/;
/** Words that no strain name contains. Food words such as "cookies" count only beside mg. */
const INGESTED_FORM =
  /gumm(?:y|ies)|chews\b|tincture|capsules?|softgels?|lozenges?|tablets?|edible|beverage|seltzer|sublingual|nutrition ?facts/;
const FOOD_TERM = /chocolate|cookie|brownie|mints|drops|drink|soda|infused|servings|oral|\boil\b/;
const TOPICAL_FORM = /topical|lotion|\bbalm\b|\bsalve\b|transdermal|external ?use/;
const SINGLE_SERVING =
  /single[ -]?serv|(?<![\d.]|size:? ?|per |in )\b(?:1|one) (?:serving per|unit\b)|servings(?: per \w{3,9})?:? ?1(?![\d.])/;
const ONE_ML_SERVING = /(?:serving|dose)(?: size)?[ :;=]{1,3}(?:1 dropper \()?1(?:\.0)? ?ml/;

function readForm(text: string, measurements: Measurement[]): LabelContext['form'] {
  const amounts = measurements.filter(({ amount }) => amount !== null && amount > 0);
  if (amounts.length === 0 && !CANNABIS_TERM.test(text)) return 'none';
  if (TOPICAL_FORM.test(text)) return 'topical';

  const hasPercent = amounts.some(({ unit }) => unit === 'percent' || unit === 'mgPerGram');
  const hasMg = amounts.some(({ unit }) => unit === 'mg' || unit === 'mgPerMl');
  const hasServing = amounts.some(({ unit, basis }) => unit === 'mg' && basis === 'serving');
  const isInhaled = INHALED_FORM.test(text);

  if (INGESTED_FORM.test(text) && (hasServing || !(hasPercent || isInhaled))) return 'ingested';
  if (isInhaled) return 'inhaled';
  const isDosedInMg = hasServing || (hasMg && FOOD_TERM.test(text));
  return isDosedInMg && !hasPercent ? 'ingested' : 'unknown';
}

/** Returns the facts about the whole label that decide how its amounts and names are read. */
export function readLabelContext(rows: Row[], measurements: Measurement[]): LabelContext {
  const text = rows.map((row) => foldText(row.map((cell) => cell.text).join(' '))).join('\n');
  return {
    form: readForm(text, measurements),
    isSingleServing: SINGLE_SERVING.test(text),
    isServingOneMl: ONE_ML_SERVING.test(text),
  };
}
