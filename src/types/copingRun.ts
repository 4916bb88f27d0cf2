import * as z from 'zod/mini';

import { idSchema, recordFields, timestampSchema } from './common';

export const copingRunSchema = z.object({
  ...recordFields,
  toolId: idSchema,
  startedAt: timestampSchema,
  completed: z.boolean(),
  outcome: z.nullable(z.enum(['better', 'same', 'worse'])),
});

export type CopingRun = z.infer<typeof copingRunSchema>;
