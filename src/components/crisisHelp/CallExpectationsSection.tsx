import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';

const CALL_STEPS = [
  {
    title: 'You hear a recording',
    description: 'Press 1 to reach the line for veterans.',
  },
  {
    title: 'A trained responder answers',
    description: 'You don’t need the right words. “I’m having a hard time” is enough.',
  },
  {
    title: 'They listen and ask about your safety',
    description:
      'You choose how much to say. If a life is in immediate danger, they may send emergency help.',
  },
  {
    title: 'You work out a next step together',
    description: 'That can be a plan for tonight, or help finding care.',
  },
];

export function CallExpectationsSection(): ReactElement {
  return (
    <Section title="What to expect from a call" description="Family and friends can call too.">
      <Card>
        {CALL_STEPS.map(({ title, description }, index) => (
          <View key={title} accessible className="flex-row gap-3">
            <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-container">
              <Text variant="bar" color="onPrimaryContainer">
                {index + 1}
              </Text>
            </View>
            <View className="flex-1 pt-0.5">
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="foregroundSecondary">
                {description}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
