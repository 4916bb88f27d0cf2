import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/src/components/ui/Stepper';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { MAX_SLEEP_HOURS, SLEEP_HOURS_INCREMENT } from '@/src/types/checkIn';

/** The stepper reaches the half hours, and the values above the last chip. */
const CHIP_HOURS = Array.from({ length: 12 }, (_, hours) => hours);

type Props = { value: number | null; onChange: (hours: number) => void };

/** The chips have a fixed size, so that a selection moves none of them under the finger. */
export function SleepHoursPicker({ value, onChange }: Props): ReactElement {
  const playHaptic = useHaptics();
  const canDecrease = value !== null && value > 0;
  const canIncrease = value !== null && value < MAX_SLEEP_HOURS;

  function selectHours(hours: number): void {
    playHaptic('select');
    onChange(hours);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Hours slept" className="-m-0.5 flex-row flex-wrap">
        {CHIP_HOURS.map((hours) => (
          <View key={hours} className="w-[16.66%] min-w-12 p-0.5">
            <Touchable
              role="radio"
              aria-label={formatCount(hours, 'hour')}
              aria-checked={hours === value}
              onPress={() => selectHours(hours)}
              className={`min-h-12 items-center justify-center rounded-full border ${hours === value ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
            >
              <Text variant="bodyStrong" color={hours === value ? 'onPrimary' : 'foreground'}>
                {hours}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      <Stepper
        valueText={value === null ? 'Pick a number' : formatCount(value, 'hour')}
        decreaseLabel="Half an hour less"
        increaseLabel="Half an hour more"
        onDecrease={canDecrease ? () => selectHours(value - SLEEP_HOURS_INCREMENT) : undefined}
        onIncrease={canIncrease ? () => selectHours(value + SLEEP_HOURS_INCREMENT) : undefined}
      />
    </>
  );
}
