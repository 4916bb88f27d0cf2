import { asyncLoop } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';

import { EMPTY_JOURNAL, journalSchema, type Journal, type StoreName } from '@/src/types/journal';

import { TIME_SLICE_MS } from './timeSlice';

export type InvalidValue = { storeName: StoreName; value: unknown };

type ValidationResult<Data> = { data: Data; invalidValues: unknown[] };
type RecordSchema = z.ZodMiniType<{ id: string; date?: string }>;

const STORE_NAMES = Object.keys(journalSchema.shape) as StoreName[];

/**
 * Splits `input` into a journal that satisfies `journalSchema` and the values that do not. The
 * backup writer and the reader both use it, so whatever one writes, the other accepts.
 */
export async function validateJournal(
  input: Partial<Record<StoreName, unknown>>,
): Promise<{ journal: Journal; invalidValues: InvalidValue[] }> {
  const entries: [StoreName, unknown][] = [];
  const invalidValues: InvalidValue[] = [];

  for (const storeName of STORE_NAMES) {
    const schema = journalSchema.shape[storeName];
    const result =
      schema.type === 'array'
        ? await validateRecords(input[storeName], schema.def.element)
        : validateFields(input[storeName], schema.shape, EMPTY_JOURNAL[storeName]);
    entries.push([storeName, result.data]);
    for (const value of result.invalidValues) invalidValues.push({ storeName, value });
  }
  return { journal: Object.fromEntries(entries) as Journal, invalidValues };
}

/** A record that repeats an earlier `id`, or the `date` of an earlier check-in, is invalid. */
async function validateRecords(
  input: unknown,
  schema: RecordSchema,
): Promise<ValidationResult<unknown[]>> {
  if (!Array.isArray(input)) return { data: [], invalidValues: [input] };

  // A compiled schema gives the same results several times faster.
  const compiledSchema = z.compile(schema);
  const result: ValidationResult<unknown[]> = { data: [], invalidValues: [] };
  const ids = new Set<string>();
  const dates = new Set<string | undefined>();

  await asyncLoop(input.length, TIME_SLICE_MS, (index) => {
    const record = compiledSchema.safeParse(input[index]).data;
    if (!record || ids.has(record.id) || dates.has(record.date)) {
      result.invalidValues.push(input[index]);
      return;
    }
    ids.add(record.id);
    if (record.date) dates.add(record.date);
    result.data.push(record);
  });
  return result;
}

/** An invalid field takes its default. So does an absent one, which is valid, as it is on load. */
function validateFields(
  input: unknown,
  shape: Record<string, z.ZodMiniType>,
  defaults: object,
): ValidationResult<object> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return { data: defaults, invalidValues: [input] };
  }

  const data: Record<string, unknown> = { ...defaults };
  let isValid = true;
  for (const [fieldName, schema] of Object.entries(shape)) {
    if (!(fieldName in input)) continue;
    const result = schema.safeParse((input as Record<string, unknown>)[fieldName]);
    if (result.success) data[fieldName] = result.data;
    else isValid = false;
  }
  return { data, invalidValues: isValid ? [] : [input] };
}
