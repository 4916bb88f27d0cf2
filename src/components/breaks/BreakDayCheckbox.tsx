import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useSinglePress } from '@/src/hooks/useSinglePress';
import { formatRelativeDate } from '@/src/lib/dates/formatDates';

type Props = {
  date: string;
  today: string;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
};

function getCircleClass({ date, today, isChecked, isDisabled }: Props): string {
  if (isChecked) return 'border-primary bg-primary';
  if (isDisabled) return 'border-transparent bg-surface-muted';
  return date === today ? 'border-primary bg-transparent' : 'border-outline bg-transparent';
}

export function BreakDayCheckbox(props: Props): ReactElement {
  const { date, today, isChecked, isDisabled, onChange } = props;
  const isToday = date === today;
  const toggleCheck = useSinglePress(() => onChange(!isChecked));

  return (
    <Touchable
      role="checkbox"
      aria-label={formatRelativeDate(date, today)}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleCheck}
      className="items-center gap-1.5 py-1"
    >
      <Text
        variant={isToday ? 'bar' : 'barCaption'}
        color={isToday ? 'foreground' : 'foregroundMuted'}
      >
        {isToday ? 'Today' : format(parseISO(date), 'EEE')}
      </Text>
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-2 ${getCircleClass(props)}`}
      >
        {isChecked ? (
          <Icon name="checkmark" color="onPrimary" />
        ) : (
          <Text variant="bar" color={isDisabled ? 'foregroundMuted' : 'foreground'}>
            {parseISO(date).getDate()}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
