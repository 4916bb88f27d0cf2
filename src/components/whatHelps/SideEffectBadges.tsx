import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/src/components/ui/Badge';
import type { IdCount } from '@/src/lib/collections/countIds';
import { describeSideEffect } from '@/src/lib/whatHelps/describeWhatHelps';

export function SideEffectBadges({ sideEffects }: { sideEffects: IdCount[] }): ReactElement | null {
  if (sideEffects.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {sideEffects.map((sideEffect) => (
        <Badge key={sideEffect.id} label={describeSideEffect(sideEffect)} tone="caution" />
      ))}
    </View>
  );
}
