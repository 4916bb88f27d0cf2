import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';

import { ClearAnswerButton } from './ClearAnswerButton';

type Props = { title: string; answer: number | null; onClear: () => void; children: ReactNode };

export function SleepQuestion({ title, answer, onClear, children }: Props): ReactElement {
  return (
    <View className="gap-1">
      <View className="-mr-3 flex-row items-center">
        <Text role="heading" variant="section" className="flex-1">
          {title}
        </Text>
        <ClearAnswerButton
          label="Clear"
          accessibilityLabel={`Clear ${title.toLowerCase()}`}
          answer={answer}
          onPress={onClear}
        />
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
