import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASS } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { formatMonth } from '@/src/lib/dates/formatDates';
import { getDateMonth } from '@/src/lib/dates/localDate';
import { listCalendarWeeks } from '@/src/lib/history/calendarMonth';
import { EMPTY_DAY, type DayEntries } from '@/src/lib/history/groupEntriesByDate';

import { CalendarLegend } from './CalendarLegend';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** On a narrow phone the card extends into the gutters, which keeps each day 44 points wide. */
const WIDTH_CLASS = '-mx-4 px-0 min-[360px]:mx-0 min-[360px]:px-1 min-[384px]:px-2.5';

type Props = {
  selectedDate: string;
  today: string;
  entriesByDate: Map<string, DayEntries>;
  onSelect: (date: string) => void;
};

/** The month of `selectedDate`. */
export function MonthCalendar({
  selectedDate,
  today,
  entriesByDate,
  onSelect,
}: Props): ReactElement {
  const month = getDateMonth(selectedDate);
  const monthName = formatMonth(month);
  useAnnouncement(monthName);

  return (
    <View className={`${CARD_CLASS} gap-1 pb-3.5 pt-1 ${WIDTH_CLASS}`}>
      <MonthHeader selectedDate={selectedDate} today={today} onSelect={onSelect} />
      <View aria-hidden className="flex-row">
        {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
          <Text
            key={weekdayIndex}
            variant="labelStrong"
            color="foregroundMuted"
            className="flex-1 text-center"
          >
            {initial}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={`Days of ${monthName}`}>
        {listCalendarWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((date, weekdayIndex) => (
              <View key={weekdayIndex} className="flex-1 flex-row">
                {date && (
                  <DayCell
                    date={date}
                    today={today}
                    entries={entriesByDate.get(date) ?? EMPTY_DAY}
                    isSelected={date === selectedDate}
                    onSelect={onSelect}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <CalendarLegend />
    </View>
  );
}
