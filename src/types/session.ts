import * as z from 'zod/mini';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  recordFields,
  timestampSchema,
  type RecordFields,
} from './common';

export const METHODS = [
  'flower-smoke',
  'vape',
  'concentrate',
  'edible',
  'tincture',
  'topical',
  'other',
] as const;
export const MAX_AMOUNT_LENGTH = 40;
export const MAX_SESSION_NOTES_LENGTH = 1000;

export const sessionSchema = z.object({
  ...recordFields,
  productId: z.nullable(idSchema),
  method: z.enum(METHODS),
  amount: createTextSchema(MAX_AMOUNT_LENGTH),
  startedAt: timestampSchema,
  conditionIds: z.array(idSchema).check(z.minLength(1)),
  effectIds: z.array(idSchema),
  sideEffectIds: z.array(idSchema),
  /** 0 none, 1 a little, 2 a lot, 3 fully; null is the answer "Too soon to tell". */
  helped: z.nullable(createIntegerSchema(0, 3)),
  notes: createTextSchema(MAX_SESSION_NOTES_LENGTH),
  scanned: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;
export type Method = Session['method'];
export type SessionValues = Omit<Session, keyof RecordFields>;
