import { formatCompactDate } from '@/src/lib/dates/formatDates';

/** `Check-in` for `today`, otherwise `Check-in for Jan 9`, with the year if it differs. */
export function formatCheckInTitle(date: string, today: string): string {
  return date === today ? 'Check-in' : `Check-in for ${formatCompactDate(date, today)}`;
}
