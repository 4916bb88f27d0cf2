import * as z from 'zod/mini';

import { createTextSchema, dateSchema } from './common';

export const REPORT_SECTION_IDS = [
  'symptoms',
  'sleep',
  'triggers',
  'use',
  'outcomes',
  'breaks',
  'coping',
  'dailyTable',
] as const;
export const REPORT_RANGE_PRESETS = ['14', '30', '90', 'custom'] as const;
export const MAX_REPORT_TEXT_LENGTH = 2000;

export const reportFieldsSchema = z.object({
  providerNotes: createTextSchema(MAX_REPORT_TEXT_LENGTH),
  providerQuestions: createTextSchema(MAX_REPORT_TEXT_LENGTH),
  rangePreset: z.enum(REPORT_RANGE_PRESETS),
  /** The bounds of the custom range; null until one has been chosen. */
  lastRangeStart: z.nullable(dateSchema),
  lastRangeEnd: z.nullable(dateSchema),
  sectionIds: z.array(z.enum(REPORT_SECTION_IDS)),
});

export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type ReportSectionId = (typeof REPORT_SECTION_IDS)[number];

export const DEFAULT_REPORT_FIELDS: ReportFields = {
  providerNotes: '',
  providerQuestions: '',
  rangePreset: '30',
  lastRangeStart: null,
  lastRangeEnd: null,
  sectionIds: REPORT_SECTION_IDS.filter((sectionId) => sectionId !== 'dailyTable'),
};
