import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { MS_PER_MINUTE } from '@/src/constants/time';
import { formatCount } from '@/src/lib/text/formatNumbers';
import type { DateRange } from '@/src/types/common';

import { toDayIndex } from './dayIndex';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** `Jan 10` */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'MMM d');
}

/** `Jan 10, 2027` */
export function formatFullDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** `Jan 10`, with the year if it differs from that of `referenceDate`. */
export function formatCompactDate(date: string, referenceDate: string): string {
  return isSameYear(date, referenceDate) ? formatShortDate(date) : formatFullDate(date);
}

/** `Sunday, January 10, 2027` */
export function formatFullWeekdayDate(date: string): string {
  return format(parseISO(date), 'EEEE, MMMM d, yyyy');
}

/** `Sunday, January 10`, with the year if it differs from that of `today`. */
export function formatWeekdayDate(date: string, today: string): string {
  return isSameYear(date, today)
    ? format(parseISO(date), 'EEEE, MMMM d')
    : formatFullWeekdayDate(date);
}

/** Formats a `YYYY-MM` month as `December 2026`. */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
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

/** `Oct 13, 2026 to Jan 10, 2027` */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatFullDate(startDate);
  return `${formatFullDate(startDate)} to ${formatFullDate(endDate)}`;
}
