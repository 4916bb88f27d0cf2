import { parseISO } from 'date-fns/parseISO';

import { formatCompactDate, formatRelativeDate, formatTime } from '@/src/lib/dates/formatDates';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import {
  getTimestampDate,
  getTimestampTime,
  toLocalMoment,
  toTimestamp,
} from '@/src/lib/dates/localDate';

/** The length of `YYYY-MM-DDTHH:mm`. */
const WALL_CLOCK_LENGTH = 16;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** Returns the local Date that reads as `timestamp` did in the time zone where it was recorded. */
export function toWallClockDate(timestamp: string): Date {
  return parseISO(timestamp.slice(0, WALL_CLOCK_LENGTH));
}

/** Returns the timestamp on `date` with the time of day of `timestamp`. */
export function moveTimestampToDate(timestamp: string, date: string): string {
  return toTimestamp(toLocalMoment(date, getTimestampTime(timestamp)));
}

/**
 * Returns the timestamp that reads as `pickedDate`. A new time on the same day keeps the UTC offset
 * of a `timestamp` from another time zone, since the user is correcting the time as it was there.
 */
export function applyPickedTime(timestamp: string, pickedDate: Date): string {
  const pickedTimestamp = toTimestamp(pickedDate);
  const offset = getUtcOffset(timestamp);
  const isFromOtherZone = offset !== getUtcOffset(toTimestamp(new Date(timestamp)));
  const isSameDay = getTimestampDate(pickedTimestamp) === getTimestampDate(timestamp);
  return isFromOtherZone && isSameDay
    ? pickedTimestamp.replace(UTC_OFFSET_PATTERN, offset)
    : pickedTimestamp;
}

/** `Today, 9:41 AM`, `Jan 8, 7:30 PM` or `Dec 29, 2026, 3:10 PM`. */
export function formatStartTime(timestamp: string, today: string): string {
  const day = formatDay(getTimestampDate(timestamp), today);
  return `${day}, ${formatTime(getTimestampTime(timestamp))}`;
}

function formatDay(date: string, today: string): string {
  if (date === today || date === addDaysToDate(today, -1)) return formatRelativeDate(date, today);
  return formatCompactDate(date, today);
}

function getUtcOffset(timestamp: string): string {
  return UTC_OFFSET_PATTERN.exec(timestamp)?.[0] ?? 'Z';
}
