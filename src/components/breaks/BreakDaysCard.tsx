import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { isDayCheckable } from '@/src/lib/breaks/breakRules';

import { BreakWeekPager } from './BreakWeekPager';

const CHECKED_MESSAGE = 'Today is checked off';

/** Not a button, so that a double tap on "Check off today" cannot undo the check. */
function TodayCheckedStatus(): ReactElement {
  useAnnouncement(CHECKED_MESSAGE);
  return (
    <View className="min-h-13 flex-row items-center justify-center gap-2 rounded-button bg-primary-container px-3 py-2">
      <Icon name="checkmark-circle" color="onPrimaryContainer" />
      <Text variant="bodyStrong" color="onPrimaryContainer" className="shrink text-center">
        {CHECKED_MESSAGE}
      </Text>
    </View>
  );
}

export function BreakDaysCard(props: ComponentProps<typeof BreakWeekPager>): ReactElement {
  const { activeBreak, today, onDayCheck } = props;
  const isTodayChecked = activeBreak.checkedDays.includes(today);

  return (
    <Card>
      {/* The key returns the pager to the current week when the date changes. */}
      <BreakWeekPager key={today} {...props} />
      {isTodayChecked && <TodayCheckedStatus />}
      {!isTodayChecked && isDayCheckable(activeBreak, today, today) && (
        <Button
          label="Check off today"
          icon="checkmark"
          onPress={() => onDayCheck({ date: today, isChecked: true })}
        />
      )}
    </Card>
  );
}
