import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { SeverityTile } from '@/src/components/ui/SeverityTile';
import { CLUSTER_RATING_DESCRIPTIONS, CLUSTER_RATING_LABELS } from '@/src/constants/checkInSteps';
import { CLUSTER_LABELS } from '@/src/constants/labels';
import type { ClusterId } from '@/src/types/checkIn';

type Props = { clusterId: ClusterId; value: number | null; onSelect: (rating: number) => void };

export function ClusterStep({ clusterId, value, onSelect }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={CLUSTER_LABELS[clusterId]} className="gap-2">
      {CLUSTER_RATING_LABELS.map((label, rating) => (
        <ChoiceCard
          key={label}
          title={label}
          description={CLUSTER_RATING_DESCRIPTIONS[clusterId][rating]}
          leading={<SeverityTile value={rating} colorIndex={rating} />}
          isSelected={rating === value}
          onPress={() => onSelect(rating)}
        />
      ))}
    </View>
  );
}
