import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { STEP_TEXTS } from '@/src/constants/checkInSteps';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { formatStepNumber, getStepId, isOptionalStep } from '@/src/lib/checkIns/checkInSteps';
import { joinDetails } from '@/src/lib/text/joinDetails';

type Props = { stepIndex: number; isToday: boolean; isDense: boolean };

export function StepQuestion({ stepIndex, isToday, isDense }: Props): ReactElement {
  const { label, question, description, pastDescription } = STEP_TEXTS[getStepId(stepIndex)];
  const stepNumber = formatStepNumber(stepIndex);
  useAnnouncement(`${stepNumber}. ${question}`);

  return (
    <View className={isDense ? 'gap-0.5 pb-2' : 'gap-1.5 pb-4 pt-1'}>
      <Text variant="overline" color="primary">
        {joinDetails([stepNumber, label, isOptionalStep(stepIndex) && 'Optional'])}
      </Text>
      <Text role="heading" variant={isDense ? 'section' : 'heading'}>
        {question}
      </Text>
      <Text variant={isDense ? 'caption' : 'body'} color="foregroundSecondary">
        {isToday ? description : (pastDescription ?? description)}
      </Text>
    </View>
  );
}
