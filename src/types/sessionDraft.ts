import * as z from 'zod/mini';

import { recordFields } from './common';

export const sessionDraftSchema = z.object({ ...recordFields });

export type SessionDraft = z.infer<typeof sessionDraftSchema>;
