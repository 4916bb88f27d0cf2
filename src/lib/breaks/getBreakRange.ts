import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { DateRange } from '@/src/types/common';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

/**
 * Returns the days of `toleranceBreak` up to `today`, or null if it has none: it starts in the
 * future or was ended before its start. A completed break ends on its last checked day, which can
 * precede `endedAt` when days were checked late.
 */
export function getBreakRange(toleranceBreak: ToleranceBreak, today: string): DateRange | null {
  const { startDate } = toleranceBreak;
  const endDate = getEndDate(toleranceBreak) ?? today;
  return startDate <= endDate ? { startDate, endDate } : null;
}

function getEndDate({ status, checkedDays, endedAt }: ToleranceBreak): string | undefined {
  if (status === 'completed') return [...checkedDays].sort().at(-1);
  return endedAt === null ? undefined : getTimestampDate(endedAt);
}
