import { createTrailingRange } from '@/src/lib/dates/dayIndex';
import type { DateRange } from '@/src/types/common';
import type { ReportFields } from '@/src/types/report';

const DEFAULT_CUSTOM_DAY_COUNT = 30;

/** Returns the range that `fields` select. A preset ends on `today`; a custom one can be reversed. */
export function getReportRange(fields: ReportFields, today: string): DateRange {
  if (fields.rangePreset !== 'custom') {
    return createTrailingRange(today, Number(fields.rangePreset));
  }
  const defaultRange = createTrailingRange(today, DEFAULT_CUSTOM_DAY_COUNT);
  return {
    startDate: fields.lastRangeStart ?? defaultRange.startDate,
    endDate: fields.lastRangeEnd ?? defaultRange.endDate,
  };
}

/** Returns the user-facing reason why `range` cannot be reported, or null. */
export function getRangeError({ startDate, endDate }: DateRange, today: string): string | null {
  if (startDate > endDate) return 'The start date is after the end date. Change one of them.';
  if (endDate > today) return 'The end date is in the future. Choose today or earlier.';
  return null;
}
