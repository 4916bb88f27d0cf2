import type { Row } from '@/src/lib/labels/ocrLine';
import type { LabelContext } from '@/src/lib/labels/readLabelContext';
import { getMedianHeight } from '@/src/lib/labels/rows/deskewLines';

import { findKeyedStrain } from './findKeyedStrain';
import { listNameCandidates, type NameCandidate } from './listNameCandidates';
import { CULTIVAR_WORD, STRAIN_WORD } from './nameVocabulary';
import { listBrands, removeBrand } from './removeBrand';
import { hasDescriptor, hasQuantity, hasTypeMark } from './splitNames';

const SCORES = {
  strainWord: 3.5,
  /** One common noun alone is as often a brand or a form. */
  singleStrainWord: -1.5,
  typeOnSameLine: 3,
  descriptorOnSameLine: 2,
  typeOnNextLine: 1.5,
  descriptorOnNextLine: 0.5,
  /** Per median line height above the median. */
  relativeHeight: 2,
  /** A label opens with its brand, unless the brand is printed elsewhere. */
  firstWithoutBrand: -1.5,
  ampersand: -1,
  lowercase: -4,
  /** Slogans follow the details, and so do barcodes, which OCR reads as large words. */
  afterDetails: -2.5,
  perPrecedingCandidate: -0.4,
  /** After a brand and a name, the words before a form describe it: "Living Soil Flower". */
  subtitle: -2,
};
/** "Brand Name (H) Flower 3.5g", the title that inventory systems print. */
const INVENTORY_TITLE = /\([ishl1]?\) ?[a-z][a-z -]{2,24}\d/i;
const MAX_RELATIVE_HEIGHT = 2.5;
const MIN_SCORE = -1.6;

function sumScores(features: [isPresent: boolean, score: number][]): number {
  return features.reduce((sum, [isPresent, score]) => (isPresent ? sum + score : sum), 0);
}

function scoreText({ name, line, nextText }: NameCandidate, medianHeight: number): number {
  const relativeHeight = Math.min((line.frame?.height ?? 0) / medianHeight, MAX_RELATIVE_HEIGHT);
  return sumScores([
    [STRAIN_WORD.test(name), SCORES.strainWord],
    [STRAIN_WORD.test(name) && !name.includes(' '), SCORES.singleStrainWord],
    [hasTypeMark(line.text), SCORES.typeOnSameLine],
    [!hasTypeMark(line.text) && hasDescriptor(line.text), SCORES.descriptorOnSameLine],
    [hasTypeMark(nextText), SCORES.typeOnNextLine],
    [hasDescriptor(nextText), SCORES.descriptorOnNextLine],
    [name.includes('&'), SCORES.ampersand],
    [name === name.toLowerCase(), SCORES.lowercase],
    [line.frame !== undefined, (relativeHeight - 1) * SCORES.relativeHeight],
  ]);
}

/** `preceding` holds the candidates before this one. */
function scorePosition(
  { line, precedingDetailCount }: NameCandidate,
  preceding: NameCandidate[],
  hasBrand: boolean,
): number {
  const [first] = preceding;
  if (!first) return hasBrand ? 0 : SCORES.firstWithoutBrand;

  const isAfterBrandAndName = preceding.filter((other) => other.line !== line).length >= 2;
  const hasOnlyForm =
    hasDescriptor(line.text) && !hasTypeMark(line.text) && !hasQuantity(line.text);
  return sumScores([
    [true, preceding.length * SCORES.perPrecedingCandidate],
    [precedingDetailCount > first.precedingDetailCount, SCORES.afterDetails],
    [isAfterBrandAndName && hasOnlyForm, SCORES.subtitle],
  ]);
}

/** An inventory title opens with the brand, which is its first word if no other line names it. */
function removeTitleBrand({ name, line }: NameCandidate): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  const hasBrand =
    INVENTORY_TITLE.test(line.text) && line.text.includes(name) && !STRAIN_WORD.test(firstWord);
  return hasBrand && otherWords.length > 0 ? otherWords.join(' ') : name;
}

/**
 * Returns the strain: the value of a "Strain" key, or else the phrase that most resembles a name.
 * The title of an edible or a topical is a flavor or a scent, so it needs a cultivar word to count.
 */
export function selectStrain(rows: Row[], { form }: LabelContext): string | null {
  const keyedStrain = findKeyedStrain(rows);
  if (keyedStrain || form === 'none') return keyedStrain;

  const isFlavored = form === 'ingested' || form === 'topical';
  const brands = listBrands(rows);
  const medianHeight = getMedianHeight(rows.flat().flatMap((cell) => cell.frame ?? []));
  const candidates = listNameCandidates(rows)
    .map((candidate) => ({ ...candidate, name: removeBrand(candidate.name, brands) }))
    .filter(({ name }) => name !== '' && (!isFlavored || CULTIVAR_WORD.test(name)));
  const [best] = candidates
    .map((candidate, index) => ({
      candidate,
      score:
        scoreText(candidate, medianHeight) +
        scorePosition(candidate, candidates.slice(0, index), brands.length > 0),
    }))
    .sort((first, second) => second.score - first.score);

  if (!best || best.score < MIN_SCORE) return null;
  const isBrandMissing = brands.length === 0 && best.candidate === candidates[0];
  return isBrandMissing ? removeTitleBrand(best.candidate) : best.candidate.name;
}
