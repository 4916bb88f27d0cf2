import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { EducationCard } from '@/src/lib/breaks/listEducationCards';

const COLLAPSED_CARD_COUNT = 2;

type Props = { title: string; cards: EducationCard[] };

export function EducationSection({ title, cards }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCards = isExpanded ? cards : cards.slice(0, COLLAPSED_CARD_COUNT);

  return (
    <Section title={title}>
      {visibleCards.map((card) => (
        <Card key={card.title}>
          <View className="gap-1">
            <Text variant="overline" color="info">
              {card.label}
            </Text>
            <Text role="heading" variant="bodyStrong">
              {card.title}
            </Text>
            <Text variant="caption" color="foregroundSecondary">
              {card.body}
            </Text>
          </View>
        </Card>
      ))}
      <Button
        label={isExpanded ? 'Show fewer' : `Read ${cards.length - COLLAPSED_CARD_COUNT} more`}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="plain"
        size="compact"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Section>
  );
}
