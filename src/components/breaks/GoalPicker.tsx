import type { ReactElement } from 'react';

import { Card } from '@/src/components/ui/Card';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Stepper } from '@/src/components/ui/Stepper';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { MAX_GOAL_DAYS } from '@/src/types/toleranceBreak';

const PRESET_OPTIONS = [7, 14, 21, 30, 60, MAX_GOAL_DAYS].map((value) => ({
  value,
  label: String(value),
}));

type Props = { goalDays: number; onChange: (goalDays: number) => void };

export function GoalPicker({ goalDays, onChange }: Props): ReactElement {
  return (
    <>
      <Card>
        <Stepper
          valueText={formatCount(goalDays, 'day')}
          decreaseLabel="One day fewer"
          increaseLabel="One day more"
          onDecrease={goalDays > 1 ? () => onChange(goalDays - 1) : undefined}
          onIncrease={goalDays < MAX_GOAL_DAYS ? () => onChange(goalDays + 1) : undefined}
        />
      </Card>
      <SegmentedControl
        label="Common goals, in days"
        options={PRESET_OPTIONS}
        value={goalDays}
        onChange={onChange}
      />
    </>
  );
}
