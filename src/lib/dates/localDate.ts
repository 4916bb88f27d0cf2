import { formatISO } from 'date-fns/formatISO';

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
