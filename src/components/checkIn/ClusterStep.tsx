import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { SeverityTile } from '@/src/components/ui/SeverityTile';
import { CLUSTER_RATING_DESCRIPTIONS, CLUSTER_RATING_LABELS } from '@/src/constants/checkInSteps';
import { CLUSTER_LABELS } from '@/src/constants/labels';
import type { ClusterId } from '@/src/types/checkIn';

type Props = {
  clusterId: ClusterId;
  value: number | null;
  isDense: boolean;
  onSelect: (rating: number) => void;
};

export function ClusterStep({ clusterId, value, isDense, onSelect }: Props): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={CLUSTER_LABELS[clusterId]}
      className={isDense ? 'gap-1' : 'gap-2'}
    >
      {CLUSTER_RATING_LABELS.map((label, rating) => (
        <ChoiceCard
          key={label}
          title={label}
          description={CLUSTER_RATING_DESCRIPTIONS[clusterId][rating]}
          leading={<SeverityTile value={rating} colorIndex={rating} />}
          isDense={isDense}
          isSelected={rating === value}
          onPress={() => onSelect(rating)}
        />
      ))}
    </View>
  );
}
