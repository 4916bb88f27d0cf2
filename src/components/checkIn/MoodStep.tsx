import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { MOOD_LABELS } from '@/src/constants/labels';
import { listRatingOptions } from '@/src/lib/checkIns/listRatingOptions';

import { MoodTile } from './MoodTile';

type Props = { value: number | null; isDense: boolean; onSelect: (mood: number) => void };

export function MoodStep({ value, isDense, onSelect }: Props): ReactElement {
  return (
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
  );
}
