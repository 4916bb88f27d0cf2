import { createTrailingRange } from '@/src/lib/dates/dayIndex';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Session } from '@/src/types/session';

import { findFirstRecordDate } from './selectRecords';

export const RANGE_PRESET_OPTIONS = [
  { value: '14', label: '14 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: 'all', label: 'All' },
] as const;

export type RangePreset = (typeof RANGE_PRESET_OPTIONS)[number]['value'];

/** Returns undefined if `value` is not a preset. */
export function parseRangePreset(value: string | undefined): RangePreset | undefined {
  return RANGE_PRESET_OPTIONS.find((option) => option.value === value)?.value;
}

/** Returns the days of `preset` that end on `today`, or null for `all`. */
export function getPresetRange(preset: RangePreset, today: string): DateRange | null {
  return preset === 'all' ? null : createTrailingRange(today, Number(preset));
}

/** Every range ends on `today`. The preset `all` starts on the date of the first record. */
export function resolveRangePreset(
  preset: RangePreset,
  today: string,
  checkIns: CheckIn[],
  sessions: Session[],
): DateRange {
  const range = getPresetRange(preset, today);
  return range ?? { startDate: findFirstRecordDate(checkIns, sessions, today), endDate: today };
}
