import { useState, type ReactElement } from 'react';

import { DayDetails } from '@/src/components/history/DayDetails';
import { MonthCalendar } from '@/src/components/history/MonthCalendar';
import { IconButton } from '@/src/components/ui/IconButton';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useMonthEntries } from '@/src/hooks/useMonthEntries';
import { getDateMonth } from '@/src/lib/dates/localDate';
import { EMPTY_DAY } from '@/src/lib/history/groupEntriesByDate';
import { useToday } from '@/src/stores/clockStore';

export function HistoryScreen(): ReactElement {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const entriesByDate = useMonthEntries(getDateMonth(selectedDate));

  return (
    <StackScreen
      title="History"
      action={
        selectedDate !== today && (
          <IconButton
            icon="today-outline"
            label="Go to today"
            onPress={() => setSelectedDate(today)}
          />
        )
      }
    >
      <MonthCalendar
        selectedDate={selectedDate}
        today={today}
        entriesByDate={entriesByDate}
        onSelect={(date) => setSelectedDate(date > today ? today : date)}
      />
      <DayDetails
        date={selectedDate}
        today={today}
        entries={entriesByDate.get(selectedDate) ?? EMPTY_DAY}
      />
    </StackScreen>
  );
}
