import * as z from 'zod/mini';

import { timestampSchema } from './common';

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  reminderEnabled: z.boolean(),
  /** Local time of day, `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }),
  /** True displays potency as a percentage, false as mg/g. */
  unitsPct: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  hapticsEnabled: z.boolean(),
  spokenGuidanceEnabled: z.boolean(),
  appLockEnabled: z.boolean(),
  lastBackupAt: z.nullable(timestampSchema),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  reminderEnabled: false,
  reminderTime: '20:00',
  unitsPct: true,
  theme: 'system',
  hapticsEnabled: true,
  spokenGuidanceEnabled: false,
  appLockEnabled: false,
  lastBackupAt: null,
};
