import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/src/components/ui/RowGroup';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { SLEEP_QUALITY_LABELS } from '@/src/constants/labels';
import { useIsNarrowWindow } from '@/src/hooks/useIsNarrowWindow';
import { listRatingOptions } from '@/src/lib/checkIns/listRatingOptions';
import type { CheckInAnswers } from '@/src/types/checkIn';

import { OptionGrid } from './OptionGrid';
import { SleepHoursPicker } from './SleepHoursPicker';
import { SleepQuestion } from './SleepQuestion';

/** With one word on each line, the five options fit in one row on a narrow phone. */
const QUALITY_OPTIONS = listRatingOptions(SLEEP_QUALITY_LABELS).map((option) => ({
  ...option,
  text: option.label.replace(' ', '\n'),
}));

/** At a font scale of 1. A narrower window takes rows of three and two, rather than four and one. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 280;

type Props = { answers: CheckInAnswers; onChange: (changes: Partial<CheckInAnswers>) => void };

export function SleepStep({ answers, onChange }: Props): ReactElement {
  const isSingleRow = !useIsNarrowWindow(MIN_SINGLE_ROW_WINDOW_WIDTH);

  return (
    <View className="gap-4">
      <SleepQuestion
        title="Hours slept"
        answer={answers.sleepHours}
        onClear={() => onChange({ sleepHours: null })}
      >
        <SleepHoursPicker
          value={answers.sleepHours}
          onChange={(sleepHours) => onChange({ sleepHours })}
        />
      </SleepQuestion>
      <SleepQuestion
        title="Sleep quality"
        answer={answers.sleepQuality}
        onClear={() => onChange({ sleepQuality: null })}
      >
        <OptionGrid
          label="Sleep quality"
          options={QUALITY_OPTIONS}
          value={answers.sleepQuality}
          onChange={(sleepQuality) => onChange({ sleepQuality })}
          cellClass={isSingleRow ? 'min-w-14 grow' : 'min-w-[30%] grow'}
        />
      </SleepQuestion>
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
