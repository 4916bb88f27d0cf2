import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { STEP_TEXTS } from '@/src/constants/checkInSteps';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { formatStepNumber, getStepId } from '@/src/lib/checkIns/checkInSteps';
import { joinDetails } from '@/src/lib/text/joinDetails';

type Props = { stepIndex: number; isToday: boolean };

export function StepQuestion({ stepIndex, isToday }: Props): ReactElement {
  const { label, question, description, pastDescription } = STEP_TEXTS[getStepId(stepIndex)];
  const stepNumber = formatStepNumber(stepIndex);
  useAnnouncement(`${stepNumber}. ${question}`);

  return (
    <View className="gap-1.5 pb-4 pt-1">
      <Text variant="overline" color="primary">
        {joinDetails([stepNumber, label])}
      </Text>
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <Text color="foregroundSecondary">
        {isToday ? description : (pastDescription ?? description)}
      </Text>
    </View>
  );
}
