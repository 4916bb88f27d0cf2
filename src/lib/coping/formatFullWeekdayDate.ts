import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `Sunday, January 10, 2027`. The year is always included: it matters most after a flashback. */
export function formatFullWeekdayDate(date: string): string {
  return format(parseISO(date), 'EEEE, MMMM d, yyyy');
}
