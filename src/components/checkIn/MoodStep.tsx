import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { MOOD_LABELS } from '@/src/constants/labels';
import { listRatingOptions } from '@/src/lib/checkIns/listRatingOptions';

import { ClearAnswerButton } from './ClearAnswerButton';
import { MoodTile } from './MoodTile';

type Props = {
  value: number | null;
  isDense: boolean;
  onSelect: (mood: number) => void;
  onClear: () => void;
};

export function MoodStep({ value, isDense, onSelect, onClear }: Props): ReactElement {
  // On a first visit the space of the hidden button would push Next out of a short window.
  const [wasAnswered] = useState(value !== null);

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Mood" className={isDense ? 'gap-1' : 'gap-2'}>
        {listRatingOptions(MOOD_LABELS).map((option) => (
          <ChoiceCard
            key={option.value}
            title={option.label}
            leading={<MoodTile mood={option.value} />}
            isDense={isDense}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
      {(wasAnswered || value !== null) && (
        <ClearAnswerButton label="Clear answer" answer={value} onPress={onClear} />
      )}
    </View>
  );
}
