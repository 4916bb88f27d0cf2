import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { PickerField } from '@/src/components/ui/PickerField';
import { Section } from '@/src/components/ui/Section';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { useDateTimePicker } from '@/src/hooks/useDateTimePicker';
import { getStartDateError, getStartDateRange } from '@/src/lib/breaks/breakRules';
import { formatRelativeDate } from '@/src/lib/dates/formatDates';
import { toLocalDate } from '@/src/lib/dates/localDate';
import { startBreak } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';

import { GoalPicker } from './GoalPicker';

const DEFAULT_GOAL_DAYS = 7;

export function BreakSetupView({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const [goalDays, setGoalDays] = useState(DEFAULT_GOAL_DAYS);
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const startDate = pickedDate ?? today;
  const startDateError = getStartDateError(startDate, today);

  async function pickStartDate(): Promise<void> {
    const allowedRange = getStartDateRange(today);
    const value = await pickDateTime({
      title: 'Start date',
      mode: 'date',
      initialValue: parseISO(startDate),
      minimumDate: parseISO(allowedRange.startDate),
      maximumDate: parseISO(allowedRange.endDate),
    });
    if (value) setPickedDate(toLocalDate(value));
  }

  function submitPlan(): void {
    startBreak({ goalDays, startDate });
    onClose();
  }

  return (
    <SubScreen
      title="Plan a break"
      onExit={onClose}
      footer={
        <Button
          label={startDate > today ? 'Schedule break' : 'Start break'}
          isDisabled={startDateError !== null}
          onPress={submitPlan}
        />
      }
    >
      <Notice
        title="Before you start"
        message="Days 2 to 6 are often the hardest. Irritability, anxiety, poor sleep, low appetite and vivid dreams are common, and they can feel like PTSD symptoms. Most ease within two weeks, though sleep can take longer. Consider telling your provider first."
      />
      <Section title="Your goal" description="The days don’t have to be in a row.">
        <GoalPicker goalDays={goalDays} onChange={setGoalDays} />
        <PickerField
          label="Start date"
          valueText={formatRelativeDate(startDate, today)}
          hint="It can be in the past or the future."
          error={startDateError}
          onPress={() => void pickStartDate()}
        />
      </Section>
    </SubScreen>
  );
}
