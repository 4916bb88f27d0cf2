import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { SLEEP_QUALITY_LABELS } from '@/src/constants/labels';
import { listRatingOptions } from '@/src/lib/checkIns/listRatingOptions';
import type { CheckInAnswers } from '@/src/types/checkIn';

import { SleepHoursPicker } from './SleepHoursPicker';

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
        <SegmentedControl
          label="Sleep quality"
          options={listRatingOptions(SLEEP_QUALITY_LABELS)}
          value={answers.sleepQuality}
          onChange={(sleepQuality) => onChange({ sleepQuality })}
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
