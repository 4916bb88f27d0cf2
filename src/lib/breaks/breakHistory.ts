import { formatCompactDate, formatFullDate } from '@/src/lib/dates/formatDates';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { getBreakRange } from './getBreakRange';

/** Returns the completed and ended breaks, latest start first. */
export function listPastBreaks(breaks: ToleranceBreak[]): ToleranceBreak[] {
  return breaks
    .filter(({ status }) => status !== 'active')
    .sort(
      (first, second) =>
        Date.parse(second.startDate) - Date.parse(first.startDate) ||
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
}

/** `Nov 9 to Nov 18, 2026`, or `Planned for Jan 20, 2027` for a break that has no days. */
export function formatBreakDates(toleranceBreak: ToleranceBreak, today: string): string {
  const range = getBreakRange(toleranceBreak, today);
  if (!range) return `Planned for ${formatFullDate(toleranceBreak.startDate)}`;

  const { startDate, endDate } = range;
  if (startDate === endDate) return formatFullDate(startDate);
  return `${formatCompactDate(startDate, endDate)} to ${formatFullDate(endDate)}`;
}
