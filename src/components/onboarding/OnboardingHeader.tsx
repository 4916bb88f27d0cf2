import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { IconButton } from '@/src/components/ui/IconButton';
import { StepProgress } from '@/src/components/ui/StepProgress';

type Props = { stepIndex: number; stepCount: number; onBack: () => void };

export function OnboardingHeader({ stepIndex, stepCount, onBack }: Props): ReactElement {
  return (
    <ContentColumn className="min-h-11 flex-row items-center pt-1">
      {stepIndex > 0 && (
        <View className="-ml-2.5">
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
      <View className="flex-1">
        <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      </View>
    </ContentColumn>
  );
}
