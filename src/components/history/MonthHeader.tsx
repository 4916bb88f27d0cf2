import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useDateTimePicker } from '@/src/hooks/useDateTimePicker';
import { formatMonth } from '@/src/lib/dates/formatDates';
import { getDateMonth, toLocalDate } from '@/src/lib/dates/localDate';
import { addMonthsToDate } from '@/src/lib/history/calendarMonth';

type Props = { selectedDate: string; today: string; onSelect: (date: string) => void };

/** Steps by one month. The title opens the date picker, which reaches any year. */
export function MonthHeader({ selectedDate, today, onSelect }: Props): ReactElement {
  const pickDateTime = useDateTimePicker();
  const month = getDateMonth(selectedDate);
  const title = formatMonth(month);

  async function pickDate(): Promise<void> {
    const value = await pickDateTime({
      title: 'Go to a date',
      mode: 'date',
      initialValue: parseISO(selectedDate),
      maximumDate: parseISO(today),
    });
    if (value) onSelect(toLocalDate(value));
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label="Previous month"
        onPress={() => onSelect(addMonthsToDate(selectedDate, -1))}
      />
      <Touchable
        role="button"
        aria-label={`${title}, go to a date`}
        onPress={() => void pickDate()}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5"
      >
        <Text variant="section" maxFontSizeMultiplier={1.4} className="shrink text-center">
          {title}
        </Text>
        <Icon name="caret-down" size={14} color="primary" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        isDisabled={month >= getDateMonth(today)}
        onPress={() => onSelect(addMonthsToDate(selectedDate, 1))}
      />
    </View>
  );
}
