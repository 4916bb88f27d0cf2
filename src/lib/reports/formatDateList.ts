import { groupBy } from '@/src/lib/collections/groupBy';
import { formatShortDate } from '@/src/lib/dates/formatDates';
import { getDateMonth } from '@/src/lib/dates/localDate';

/** `Dec 20–22, 30; Jan 5`. `dates` must be unique and in ascending order. */
export function formatDateList(dates: string[]): string {
  return [...groupBy(dates, getDateMonth).values()].map(formatMonthDates).join('; ');
}

function formatMonthDates(dates: string[]): string {
  const dayNumbers = dates.map((date) => Number(date.slice(-2)));
  return dates
    .map((date, index) => {
      if (index === 0) return formatShortDate(date);
      const dayNumber = Number(date.slice(-2));
      if (dayNumbers[index - 1] !== dayNumber - 1) return `, ${dayNumber}`;
      // Of consecutive days, only the first and the last are written.
      return dayNumbers[index + 1] === dayNumber + 1 ? '' : `–${dayNumber}`;
    })
    .join('');
}
