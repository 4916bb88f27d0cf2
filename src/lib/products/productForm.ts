import * as z from 'zod/mini';

import { collectFieldErrors } from '@/src/lib/forms/collectFieldErrors';
import { formatDecimal, formatInteger } from '@/src/lib/text/formatNumbers';
import {
  MAX_CANNABINOID_PCT,
  MAX_SERVING_MG,
  MAX_STRAIN_LENGTH,
  MAX_TERPENES_PCT,
  PRODUCT_TYPES,
  type ProductValues,
} from '@/src/types/product';
import type { ProductForm } from '@/src/types/sessionDraft';

import { MG_PER_GRAM_PER_PCT, formatPotency } from './formatProduct';
import { QUANTITY_FRACTION_DIGITS, parseQuantity, type QuantityUnit } from './parseQuantity';

export type ProductField = keyof ProductValues;
export type ProductFormErrors = Partial<Record<ProductField, string>>;
export type ProductFormResult =
  { isValid: true; values: ProductValues } | { isValid: false; errors: ProductFormErrors };

export const EMPTY_PRODUCT_VALUES: ProductValues = {
  strain: '',
  type: 'unknown',
  thcPct: null,
  cbdPct: null,
  terpenesPct: null,
  thcMg: null,
  cbdMg: null,
};

export const PRODUCT_FIELDS = Object.keys(EMPTY_PRODUCT_VALUES) as ProductField[];

export function getPotencyUnit(unitsPct: boolean): QuantityUnit {
  return unitsPct ? '%' : 'mg/g';
}

/** Returns `values` as text, with potency in % if `unitsPct` is true and otherwise in mg/g. */
export function toProductForm(values: ProductValues, unitsPct: boolean): ProductForm {
  const potencyScale = unitsPct ? 1 : MG_PER_GRAM_PER_PCT;
  return {
    strain: values.strain,
    type: values.type,
    thcPct: formatQuantity(values.thcPct, potencyScale),
    cbdPct: formatQuantity(values.cbdPct, potencyScale),
    terpenesPct: formatQuantity(values.terpenesPct, potencyScale),
    thcMg: formatQuantity(values.thcMg),
    cbdMg: formatQuantity(values.cbdMg),
    unitsPct,
  };
}

/** Every field is optional. The resulting potency is a percentage, whatever the form's unit. */
export function validateProductForm(form: ProductForm): ProductFormResult {
  const result = createValidationSchema(form.unitsPct).safeParse(form);
  return result.success
    ? { isValid: true, values: result.data }
    : { isValid: false, errors: collectFieldErrors(result.error) };
}

function formatQuantity(value: number | null, scale = 1): string {
  return value === null ? '' : formatDecimal(value * scale, QUANTITY_FRACTION_DIGITS);
}

function createQuantitySchema(
  unit: QuantityUnit,
  maximum: number,
  maximumText: string,
): z.ZodMiniType<number | null> {
  const error = `Enter 0–${maximumText}`;
  return z.pipe(
    z.transform((text: string) => parseQuantity(text, unit)),
    z.nullable(z.number(error).check(z.lte(maximum, { error, abort: true }))),
  );
}

function createValidationSchema(unitsPct: boolean): z.ZodMiniType<ProductValues> {
  const createPotencySchema = (maxPct: number): z.ZodMiniType<number | null> =>
    createQuantitySchema(getPotencyUnit(unitsPct), maxPct, formatPotency(maxPct, unitsPct));
  const servingSchema = createQuantitySchema(
    'mg',
    MAX_SERVING_MG,
    `${formatInteger(MAX_SERVING_MG)} mg`,
  );

  return z
    .object({
      strain: z
        .string()
        .check(
          z.trim(),
          z.maxLength(MAX_STRAIN_LENGTH, `Use up to ${MAX_STRAIN_LENGTH} characters`),
        ),
      type: z.enum(PRODUCT_TYPES),
      thcPct: createPotencySchema(MAX_CANNABINOID_PCT),
      cbdPct: createPotencySchema(MAX_CANNABINOID_PCT),
      terpenesPct: createPotencySchema(MAX_TERPENES_PCT),
      thcMg: servingSchema,
      cbdMg: servingSchema,
    })
    .check(
      z.refine(({ thcPct, cbdPct }) => (thcPct ?? 0) + (cbdPct ?? 0) <= MAX_CANNABINOID_PCT, {
        path: ['cbdPct'],
        error: `THC and CBD together can’t be more than ${formatPotency(MAX_CANNABINOID_PCT, unitsPct)}`,
      }),
    );
}
