import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `moment` as `YYYY-MM-DD`. */
export function toLocalDate(moment: Date): string {
  return formatISO(moment, { representation: 'date' });
}

/** Returns `moment` as ISO 8601 with the local UTC offset: `2027-01-09T23:30:00-08:00`. */
export function toTimestamp(moment: Date): string {
  return formatISO(moment);
}

/** Returns the calendar date on which `timestamp` was recorded, whatever the current time zone. */
export function getTimestampDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time at which `timestamp` was recorded, as `HH:mm`. */
export function getTimestampTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

/** Returns the month of a date or timestamp as `YYYY-MM`. */
export function getDateMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns the moment at which the local clock shows `time` (`HH:mm`) on `date`. */
export function toLocalMoment(date: string, time: string): Date {
  return parseISO(`${date}T${time}`);
}
