import * as z from 'zod/mini';

import { CONDITIONS } from '@/src/constants/content';
import { MS_PER_MINUTE } from '@/src/constants/time';
import { collectFieldErrors } from '@/src/lib/forms/collectFieldErrors';
import { validateProductForm, type ProductFormErrors } from '@/src/lib/products/productForm';
import { formatInteger } from '@/src/lib/text/formatNumbers';
import type { ProductValues } from '@/src/types/product';
import {
  MAX_AMOUNT_LENGTH,
  MAX_SESSION_NOTES_LENGTH,
  type SessionValues,
} from '@/src/types/session';
import type { SessionForm } from '@/src/types/sessionDraft';

const MAX_FUTURE_MS = 5 * MS_PER_MINUTE;

/** The fields that can have an error, from the top of the editor to the bottom. */
export const VALIDATED_FIELDS = [
  'product',
  'amount',
  'startedAt',
  'conditionIds',
  'helped',
  'notes',
] as const;

export type ValidatedField = (typeof VALIDATED_FIELDS)[number];
export type SessionFormErrors = Partial<Record<Exclude<ValidatedField, 'product'>, string>> & {
  product?: ProductFormErrors;
};

type SessionFormResult =
  /** `productValues` is null if no product field was edited. */
  | { isValid: true; values: SessionValues; productValues: ProductValues | null }
  | { isValid: false; errors: SessionFormErrors };

export function validateSessionForm(form: SessionForm, now: Date): SessionFormResult {
  const { productForm, ...fields } = form;
  const result = createValidationSchema(now).safeParse(fields);
  const productResult = productForm && validateProductForm(productForm);

  if (result.success && productResult?.isValid !== false) {
    return {
      isValid: true,
      values: { ...fields, ...result.data, effectIds: selectListedEffectIds(form) },
      productValues: productResult?.values ?? null,
    };
  }

  const errors: SessionFormErrors = result.success
    ? {}
    : collectFieldErrors<Exclude<ValidatedField, 'product'>>(result.error);
  if (productResult?.isValid === false) errors.product = productResult.errors;
  return { isValid: false, errors };
}

/** The form keeps the effects of a deselected condition, so that a stray tap loses nothing. */
function selectListedEffectIds({ conditionIds, effectIds }: SessionForm): string[] {
  const conditions = CONDITIONS.filter(({ id }) => conditionIds.includes(id));
  return effectIds.filter((id) => conditions.some((condition) => condition.effectIds.includes(id)));
}

function createValidationSchema(
  now: Date,
): z.ZodMiniType<Pick<SessionValues, Exclude<ValidatedField, 'product'>>> {
  return z.object({
    amount: createTrimmedTextSchema(MAX_AMOUNT_LENGTH),
    startedAt: z
      .string()
      .check(
        z.refine(
          (startedAt) => Date.parse(startedAt) - now.getTime() <= MAX_FUTURE_MS,
          'Choose a time that isn’t in the future',
        ),
      ),
    conditionIds: z.array(z.string()).check(z.minLength(1, 'Choose at least one')),
    helped: z.nullable(z.number('Choose an answer. “Too soon to tell” counts.')),
    notes: createTrimmedTextSchema(MAX_SESSION_NOTES_LENGTH),
  });
}

function createTrimmedTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z
    .string()
    .check(z.trim(), z.maxLength(maxLength, `Use up to ${formatInteger(maxLength)} characters`));
}
