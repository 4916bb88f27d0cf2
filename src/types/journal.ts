import * as z from 'zod/mini';

import { checkInSchema } from './checkIn';
import { copingRunSchema } from './copingRun';
import { EMPTY_EMERGENCY_CARD, emergencyCardSchema } from './emergencyCard';
import { productSchema } from './product';
import { DEFAULT_REPORT_FIELDS, reportFieldsSchema } from './report';
import { sessionSchema } from './session';
import { sessionDraftSchema } from './sessionDraft';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { toleranceBreakSchema } from './toleranceBreak';
import { triggerSchema } from './trigger';

/** All user data. Each property is one store, and its name is that store's storage key prefix. */
export const journalSchema = z.object({
  settings: settingsSchema,
  triggers: z.array(triggerSchema),
  checkIns: z.array(checkInSchema),
  products: z.array(productSchema),
  sessions: z.array(sessionSchema),
  sessionDrafts: z.array(sessionDraftSchema),
  copingRuns: z.array(copingRunSchema),
  breaks: z.array(toleranceBreakSchema),
  emergencyCard: emergencyCardSchema,
  report: reportFieldsSchema,
});

export type Journal = z.infer<typeof journalSchema>;
export type StoreName = keyof Journal;

export const EMPTY_JOURNAL: Journal = {
  settings: DEFAULT_SETTINGS,
  triggers: [],
  checkIns: [],
  products: [],
  sessions: [],
  sessionDrafts: [],
  copingRuns: [],
  breaks: [],
  emergencyCard: EMPTY_EMERGENCY_CARD,
  report: DEFAULT_REPORT_FIELDS,
};
