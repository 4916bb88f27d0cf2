import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '@/src/lib/text/formatNumbers';

import { toDayIndex } from './dayIndex';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** `Jan 10` */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'MMM d');
}

/** `Jan 10, 2027` */
export function formatFullDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** `Sunday, January 10`, with the year if it differs from that of `today`. */
export function formatWeekdayDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isSameYear ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy');
}

/** `Today`, `Yesterday`, or the result of `formatWeekdayDate`. */
export function formatRelativeDate(date: string, today: string): string {
  const elapsedDayCount = toDayIndex(today) - toDayIndex(date);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return formatWeekdayDate(date, today);
}

/** Formats an `HH:mm` time as `8:05 PM`. */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** `just now`, `5 minutes ago`, `11 hours ago` or `3 days ago`. */
export function formatElapsedTime(timestamp: string, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - Date.parse(timestamp)) / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;
  if (hourCount < HOURS_PER_DAY) return `${formatCount(hourCount, 'hour')} ago`;
  return `${formatCount(Math.floor(hourCount / HOURS_PER_DAY), 'day')} ago`;
}
