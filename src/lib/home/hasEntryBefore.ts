import type { CheckIn } from '@/src/types/checkIn';
import type { Session } from '@/src/types/session';

/** Returns true if a check-in or a session is on a day earlier than `date`. */
export function hasEntryBefore(date: string, checkIns: CheckIn[], sessions: Session[]): boolean {
  return (
    checkIns.some((checkIn) => checkIn.date < date) ||
    sessions.some((session) => session.startedAt < date)
  );
}
