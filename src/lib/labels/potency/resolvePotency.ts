import type { LabelContext } from '@/src/lib/labels/readLabelContext';
import { MG_PER_GRAM_PER_PCT } from '@/src/lib/products/formatProduct';
import {
  MAX_CANNABINOID_PCT,
  MAX_SERVING_MG,
  MAX_TERPENES_PCT,
  type ProductValues,
} from '@/src/types/product';

import { resolveTotal, type Reading } from './resolveTotal';
import type { Analyte, Measurement } from './tokens';

export type Potency = Omit<ProductValues, 'strain' | 'type'>;

type ReadAnalyte = (analyte: Analyte) => Reading;

/** Only an extract, which is this potent, has more terpenes than flower can. */
const MIN_EXTRACT_PCT = 35;
const MAX_FLOWER_TERPENES_PCT = 8;
const MIN_SMOKABLE_PCT = 2;
/** Two prints of one amount may differ by rounding. */
const ROUNDING_TOLERANCE = 0.051;

/** Returns the first amount of `amounts` if the others agree with it. */
function mergeAmounts(amounts: (number | null)[]): Reading {
  if (amounts.length === 0) return undefined;
  const [first, ...others] = amounts.filter((amount) => amount !== null);
  if (first === undefined) return null;
  return others.every((amount) => Math.abs(amount - first) <= ROUNDING_TOLERANCE) ? first : null;
}

function convertToPercent({ amount, unit }: Measurement): number | null {
  if (amount === null) return null;
  const percent = unit === 'mgPerGram' ? Number((amount / MG_PER_GRAM_PER_PCT).toFixed(3)) : amount;
  return limitAmount(percent, MAX_CANNABINOID_PCT);
}

function limitAmount(amount: Reading, maximum: number): number | null {
  return typeof amount === 'number' && amount <= maximum ? amount : null;
}

/**
 * A number without a unit is a percentage if its mg/g equivalent is beside it, or if it has
 * decimals and no amount on the label is in mg.
 */
function readUnitlessPercent(amounts: (number | null)[], hasMassUnit: boolean): Reading {
  const hundredths = new Set(amounts.map((amount) => Math.round((amount ?? 0) * 100)));
  const confirmedAmount = amounts.findLast(
    (amount) => amount && hundredths.has(Math.round(amount * MG_PER_GRAM_PER_PCT * 100)),
  );
  if (confirmedAmount) return confirmedAmount;
  return mergeAmounts(
    amounts.map((amount) => (amount && (hasMassUnit || Number.isInteger(amount)) ? null : amount)),
  );
}

function createPercentReader(measurements: Measurement[], { form }: LabelContext): ReadAnalyte {
  const hasMassUnit = measurements.some(({ unit }) => unit !== undefined && unit !== 'percent');

  return (analyte) => {
    const matches = measurements.filter((measurement) => measurement.analyte === analyte);
    const explicit = matches.filter(({ unit }) => unit === 'percent' || unit === 'mgPerGram');
    if (explicit.length > 0) return mergeAmounts(explicit.map(convertToPercent));
    if (form === 'ingested') return undefined;

    const unitless = matches.filter(({ unit }) => unit === undefined);
    return readUnitlessPercent(
      unitless.map(({ amount }) => amount),
      hasMassUnit,
    );
  };
}

function createServingReader(measurements: Measurement[], context: LabelContext): ReadAnalyte {
  function isPerServing({ amount, unit, basis }: Measurement): boolean {
    if (unit === 'mgPerMl') return context.isServingOneMl;
    // Zero in the package is also zero in a serving.
    if (unit === undefined) return amount === 0;
    return unit === 'mg' && (basis === 'serving' || amount === 0 || context.isSingleServing);
  }

  return (analyte) => {
    const matches = measurements.filter(
      (match) => match.analyte === analyte && isPerServing(match),
    );
    const explicit = matches.filter(({ basis }) => basis === 'serving');
    return mergeAmounts((explicit.length > 0 ? explicit : matches).map(({ amount }) => amount));
  };
}

function resolveThc(readAnalyte: ReadAnalyte): number | null {
  return resolveTotal({
    total: readAnalyte('thcTotal'),
    plain: readAnalyte('thc'),
    acid: readAnalyte('thcAcid'),
    delta9: readAnalyte('thcDelta9'),
  });
}

function resolveCbd(readAnalyte: ReadAnalyte): number | null {
  return resolveTotal({
    total: readAnalyte('cbdTotal'),
    plain: readAnalyte('cbd'),
    acid: readAnalyte('cbdAcid'),
  });
}

/** A trace of THC and of CBD, with no printed total, means that the THCA row was not recognized. */
function isAcidRowLost(readPercent: ReadAnalyte, { form }: LabelContext): boolean {
  const sumPct = (resolveThc(readPercent) ?? 0) + (resolveCbd(readPercent) ?? 0);
  const isSmokable = form === 'inhaled' || form === 'unknown';
  return isSmokable && sumPct < MIN_SMOKABLE_PCT && readPercent('thcTotal') === undefined;
}

/** Returns the five amounts of a product. Each is null or within the limits of `productSchema`. */
export function resolvePotency(measurements: Measurement[], context: LabelContext): Potency {
  const readPercent = createPercentReader(measurements, context);
  const readServing = createServingReader(context.form === 'ingested' ? measurements : [], context);
  const thcPct = isAcidRowLost(readPercent, context)
    ? null
    : limitAmount(resolveThc(readPercent), MAX_CANNABINOID_PCT);
  const cbdPct = limitAmount(resolveCbd(readPercent), MAX_CANNABINOID_PCT);
  const sumPct = (thcPct ?? 0) + (cbdPct ?? 0);
  const isSumValid = sumPct <= MAX_CANNABINOID_PCT;
  const isFlower = thcPct !== null && sumPct < MIN_EXTRACT_PCT;
  const maxTerpenesPct = isFlower ? MAX_FLOWER_TERPENES_PCT : MAX_TERPENES_PCT;

  return {
    thcPct: isSumValid ? thcPct : null,
    cbdPct: isSumValid ? cbdPct : null,
    terpenesPct: limitAmount(readPercent('terpenes'), maxTerpenesPct),
    thcMg: limitAmount(resolveThc(readServing), MAX_SERVING_MG),
    cbdMg: limitAmount(resolveCbd(readServing), MAX_SERVING_MG),
  };
}
