import { MG_PER_GRAM_PER_PCT } from './formatProduct';

export type QuantityUnit = '%' | 'mg/g' | 'mg';

/** Enough for any label, and few enough to remove the floating-point error of a unit conversion. */
export const QUANTITY_FRACTION_DIGITS = 6;

const QUANTITY_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(%|mg\/g|mg)?$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9],\d{3}$/;

/**
 * Returns `text` as a percentage, or as milligrams if `fieldUnit` is `mg`. A unit typed in `text`
 * overrides `fieldUnit`. Returns null for blank text, and NaN for anything but a valid quantity.
 */
export function parseQuantity(text: string, fieldUnit: QuantityUnit): number | null {
  const normalizedText = text.trim().toLowerCase();
  if (normalizedText === '') return null;

  const [, digits, unit = fieldUnit] = QUANTITY_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined || (unit === 'mg') !== (fieldUnit === 'mg')) return NaN;

  // No percentage reaches 1,000, so a comma in one is always a decimal comma.
  const isGrouped = unit !== '%' && GROUPED_THOUSANDS_PATTERN.test(digits);
  const value = Number(digits.replace(',', isGrouped ? '' : '.'));
  return Number(
    (unit === 'mg/g' ? value / MG_PER_GRAM_PER_PCT : value).toFixed(QUANTITY_FRACTION_DIGITS),
  );
}
