import type { ReactElement } from 'react';
import { View } from 'react-native';

type Props = { stepIndex: number; stepCount: number };

export function StepProgress({ stepIndex, stepCount }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      className="flex-row gap-1"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
