import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { SLEEP_QUALITY_LABELS } from '@/src/constants/labels';
import { listRatingOptions } from '@/src/lib/checkIns/listRatingOptions';
import type { CheckInAnswers } from '@/src/types/checkIn';

import { OptionGrid } from './OptionGrid';
import { SleepHoursPicker } from './SleepHoursPicker';

/** With one word on each line, the five options fit in one row on a narrow phone. */
const QUALITY_OPTIONS = listRatingOptions(SLEEP_QUALITY_LABELS).map((option) => ({
  ...option,
  text: option.label.replace(' ', '\n'),
}));

type Props = { answers: CheckInAnswers; onChange: (changes: Partial<CheckInAnswers>) => void };

export function SleepStep({ answers, onChange }: Props): ReactElement {
  return (
    <View className="gap-3">
      <Section title="Hours slept">
        <SleepHoursPicker
          value={answers.sleepHours}
          onChange={(sleepHours) => onChange({ sleepHours })}
        />
      </Section>
      <Section title="Sleep quality">
        <OptionGrid
          label="Sleep quality"
          options={QUALITY_OPTIONS}
          value={answers.sleepQuality}
          onChange={(sleepQuality) => onChange({ sleepQuality })}
          cellClass="min-w-14 grow"
        />
      </Section>
      <RowGroup>
        <SwitchRow
          title="Had nightmares"
          isOn={answers.hadNightmares}
          onChange={(hadNightmares) => onChange({ hadNightmares })}
        />
      </RowGroup>
    </View>
  );
}
