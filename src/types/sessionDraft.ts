import * as z from 'zod/mini';

import { createIntegerSchema, idSchema, recordFields, timestampSchema } from './common';
import { PRODUCT_TYPES } from './product';
import { METHODS } from './session';

/** The id of the draft of a new session. Any other draft has the id of the session that it edits. */
export const NEW_SESSION_DRAFT_ID = 'new';

// These schemas check shape only, since a draft holds input that has not been validated yet.

const productFormSchema = z.object({
  strain: z.string(),
  type: z.enum(PRODUCT_TYPES),
  thcPct: z.string(),
  cbdPct: z.string(),
  terpenesPct: z.string(),
  thcMg: z.string(),
  cbdMg: z.string(),
  /** The unit of the three `Pct` fields, so that changing the setting cannot reinterpret them. */
  unitsPct: z.boolean(),
});

const sessionFormSchema = z.object({
  /** The saved product that was picked. */
  productId: z.nullable(idSchema),
  /** Overrides the picked product. Null until a product field is edited. */
  productForm: z.nullable(productFormSchema),
  method: z.enum(METHODS),
  amount: z.string(),
  startedAt: timestampSchema,
  conditionIds: z.array(idSchema),
  effectIds: z.array(idSchema),
  sideEffectIds: z.array(idSchema),
  /** As in a session, where null is an answer. */
  helped: z.union([createIntegerSchema(0, 3), z.null(), z.literal('unanswered')]),
  notes: z.string(),
  scanned: z.boolean(),
});

export const sessionDraftSchema = z.object({ ...recordFields, form: sessionFormSchema });

export type ProductForm = z.infer<typeof productFormSchema>;
export type SessionForm = z.infer<typeof sessionFormSchema>;
export type SessionDraft = z.infer<typeof sessionDraftSchema>;
