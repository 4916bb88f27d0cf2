import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useTheme } from '@/src/hooks/useTheme';
import { getSeverity, getSeverityColorIndex } from '@/src/lib/checkIns/severity';
import { describeDay } from '@/src/lib/history/describeDay';
import type { DayEntries } from '@/src/lib/history/groupEntriesByDate';

type Props = {
  date: string;
  today: string;
  entries: DayEntries;
  isSelected: boolean;
  onSelect: (date: string) => void;
};

export function DayCell({ date, today, entries, isSelected, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  const isFuture = date > today;
  const isDraft = entries.checkIn?.status === 'draft';
  const severity = entries.checkIn ? getSeverity(entries.checkIn) : null;
  const colorIndex = severity === null ? null : getSeverityColorIndex(severity);
  const untintedColor = isFuture ? colors.outline : colors.foregroundSecondary;
  const color = colorIndex === null ? untintedColor : colors.onSeverity[colorIndex];

  return (
    <Touchable
      role="radio"
      aria-label={describeDay(date, entries, today)}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={() => onSelect(date)}
      className={`min-h-12 flex-1 rounded-tile border-2 ${isSelected ? 'border-primary p-0.5' : 'border-transparent p-0'}`}
    >
      <View
        className={`grow items-center justify-center rounded-[10px] border ${isDraft ? 'border-dashed border-outline' : 'border-solid border-transparent'}`}
        style={colorIndex !== null && { backgroundColor: colors.severity[colorIndex] }}
      >
        <Text
          variant={colorIndex === null ? 'caption' : 'captionStrong'}
          maxFontSizeMultiplier={1.5}
          className={date === today ? 'underline' : 'no-underline'}
          style={{ color }}
        >
          {Number(date.slice(8))}
        </Text>
        <View
          className="h-[5px] w-[5px] rounded-full"
          style={entries.sessions.length > 0 && { backgroundColor: color }}
        />
      </View>
    </Touchable>
  );
}
