import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { DAYS_PER_WEEK } from '@/src/constants/time';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { toLocalDate } from '@/src/lib/dates/localDate';

/** Returns the dates of `month` in rows of Sunday to Saturday. A cell outside it is null. */
export function listCalendarWeeks(month: string): (string | null)[][] {
  const firstDay = parseISO(month);
  const dayCount = getDaysInMonth(firstDay);
  const leadingCellCount = firstDay.getDay();
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount;
      const isInMonth = dayOffset >= 0 && dayOffset < dayCount;
      return isInMonth ? addDaysToDate(`${month}-01`, dayOffset) : null;
    }),
  );
}

/** Returns the same day `monthCount` months after `date`, or the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}
