import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';

import { PickerField } from '@/src/components/ui/PickerField';
import { useDateTimePicker } from '@/src/hooks/useDateTimePicker';
import { applyPickedTime, formatStartTime, toWallClockDate } from '@/src/lib/sessions/sessionTime';
import { useToday } from '@/src/stores/clockStore';

type Props = { startedAt: string; error?: string; onChange: (startedAt: string) => void };

export function StartTimeField({ startedAt, error, onChange }: Props): ReactElement {
  const pickDateTime = useDateTimePicker();
  const today = useToday();

  async function pickStartTime(): Promise<void> {
    const initialValue = toWallClockDate(startedAt);
    const pickedDate = await pickDateTime({
      title: 'When did it start?',
      mode: 'datetime',
      initialValue,
      // After travel to the west, a session's own date can be later than today.
      maximumDate: endOfDay(Math.max(Date.now(), initialValue.getTime())),
    });
    if (pickedDate) onChange(applyPickedTime(startedAt, pickedDate));
  }

  return (
    <PickerField
      label="Started"
      valueText={formatStartTime(startedAt, today)}
      error={error}
      onPress={() => void pickStartTime()}
    />
  );
}
