import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { isDayCheckable, type DayCheck } from '@/src/lib/breaks/breakRules';
import { countBreakWeeks, getBreakWeek, getCurrentWeekIndex } from '@/src/lib/breaks/breakWeeks';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { BreakDayCheckbox } from './BreakDayCheckbox';

/** Below this window width, seven touch targets of 44 points do not fit on one line. */
const MIN_SINGLE_LINE_WIDTH = 360;

type Props = {
  activeBreak: ToleranceBreak;
  today: string;
  onDayCheck: (dayCheck: DayCheck) => void;
};

export function BreakWeekPager({ activeBreak, today, onDayCheck }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const [weekIndex, setWeekIndex] = useState(getCurrentWeekIndex(activeBreak.startDate, today));
  const weekCount = countBreakWeeks(activeBreak, today);
  const { dates, firstDayNumber, lastDayNumber } = getBreakWeek(activeBreak, weekIndex, today);
  const weekLabel =
    dates.length > 1 ? `Days ${firstDayNumber} to ${lastDayNumber}` : `Day ${firstDayNumber} only`;
  const [wasPaged, setWasPaged] = useState(false);
  useAnnouncement(wasPaged ? weekLabel : null);

  function showWeek(nextWeekIndex: number): void {
    setWasPaged(true);
    setWeekIndex(nextWeekIndex);
  }

  return (
    <View className="-mx-3">
      {weekCount > 1 && (
        <View className="-mt-2.5 flex-row items-center">
          <IconButton
            icon="chevron-back"
            label="Previous week"
            isDisabled={weekIndex === 0}
            onPress={() => showWeek(weekIndex - 1)}
          />
          <Text variant="captionStrong" className="flex-1 text-center">
            {weekLabel}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next week"
            isDisabled={weekIndex === weekCount - 1}
            onPress={() => showWeek(weekIndex + 1)}
          />
        </View>
      )}
      <View className="flex-row flex-wrap justify-center gap-y-1">
        {dates.map((date) => (
          <View key={date} className={width < MIN_SINGLE_LINE_WIDTH ? 'w-[24%]' : 'w-[14.2%]'}>
            <BreakDayCheckbox
              date={date}
              today={today}
              isChecked={activeBreak.checkedDays.includes(date)}
              isDisabled={!isDayCheckable(activeBreak, date, today)}
              onChange={(isChecked) => onDayCheck({ date, isChecked })}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
