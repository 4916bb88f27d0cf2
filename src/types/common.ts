import * as z from 'zod/mini';

/** A local calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** ISO 8601 with the UTC offset of that moment, so its first ten characters are its local date. */
export const timestampSchema = z.iso.datetime({ offset: true });

export const idSchema = z.string().check(z.minLength(1), z.maxLength(100));

export const recordFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export function createIntegerSchema(minimum: number, maximum: number): z.ZodMiniNumber {
  return z.int().check(z.gte(minimum), z.lte(maximum));
}

export function createNumberSchema(minimum: number, maximum: number): z.ZodMiniNumber {
  return z.number().check(z.gte(minimum), z.lte(maximum));
}

export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength));
}

export type RecordFields = { id: string; createdAt: string; updatedAt: string };

/** Both bounds are inclusive. */
export type DateRange = { startDate: string; endDate: string };
