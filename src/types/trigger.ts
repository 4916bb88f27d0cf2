import * as z from 'zod/mini';

import { createTextSchema, recordFields } from './common';

export const MAX_TRIGGER_LABEL_LENGTH = 40;

export const triggerSchema = z.object({
  ...recordFields,
  label: createTextSchema(MAX_TRIGGER_LABEL_LENGTH).check(z.minLength(1)),
  custom: z.boolean(),
  archived: z.boolean(),
});

export type Trigger = z.infer<typeof triggerSchema>;

/** A trigger as listed: a stored one, or a bundled default that has no timestamps yet. */
export type TriggerOption = Omit<Trigger, 'createdAt' | 'updatedAt'>;
