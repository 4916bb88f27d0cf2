import type { ReactElement } from 'react';

import { Stepper } from '@/src/components/ui/Stepper';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { MAX_SLEEP_HOURS, SLEEP_HOURS_INCREMENT } from '@/src/types/checkIn';

import { OptionGrid } from './OptionGrid';

/** The stepper reaches the half hours, and the values above the last option. */
const HOUR_OPTIONS = Array.from({ length: 12 }, (_, hours) => ({
  value: hours,
  label: formatCount(hours, 'hour'),
  text: String(hours),
}));

type Props = { value: number | null; onChange: (hours: number) => void };

export function SleepHoursPicker({ value, onChange }: Props): ReactElement {
  const canDecrease = value !== null && value > 0;
  const canIncrease = value !== null && value < MAX_SLEEP_HOURS;

  return (
    <>
      <OptionGrid
        label="Hours slept"
        options={HOUR_OPTIONS}
        value={value}
        onChange={onChange}
        cellClass="w-1/4 min-[360px]:w-[16.66%]"
      />
      <Stepper
        valueText={value === null ? 'Pick a number' : formatCount(value, 'hour')}
        decreaseLabel="Half an hour less"
        increaseLabel="Half an hour more"
        onDecrease={canDecrease ? () => onChange(value - SLEEP_HOURS_INCREMENT) : undefined}
        onIncrease={canIncrease ? () => onChange(value + SLEEP_HOURS_INCREMENT) : undefined}
      />
    </>
  );
}
