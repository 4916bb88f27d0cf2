import * as z from 'zod/mini';

import { createIntegerSchema, dateSchema, recordFields, timestampSchema } from './common';

export const MAX_GOAL_DAYS = 90;

export const toleranceBreakSchema = z.object({
  ...recordFields,
  goalDays: createIntegerSchema(1, MAX_GOAL_DAYS),
  startDate: dateSchema,
  status: z.enum(['active', 'completed', 'ended']),
  checkedDays: z.array(dateSchema),
  /** Null while the break is active. */
  endedAt: z.nullable(timestampSchema),
});

export type ToleranceBreak = z.infer<typeof toleranceBreakSchema>;
