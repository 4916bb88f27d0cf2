import { formatFullDate, formatShortDate } from '@/src/lib/dates/formatDates';

/** `Check-in` for `today`, otherwise `Check-in for Jan 9`, with the year if it differs. */
export function formatCheckInTitle(date: string, today: string): string {
  if (date === today) return 'Check-in';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return `Check-in for ${isSameYear ? formatShortDate(date) : formatFullDate(date)}`;
}
