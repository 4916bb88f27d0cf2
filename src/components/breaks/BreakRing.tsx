import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressRing } from '@/src/components/ui/ProgressRing';
import { Text } from '@/src/components/ui/Text';
import { formatCheckedDays, getBreakProgress } from '@/src/lib/breaks/breakProgress';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

type Props = { toleranceBreak: ToleranceBreak; title: string; caption?: string };

export function BreakRing({ toleranceBreak, title, caption }: Props): ReactElement {
  const { checkedDays, goalDays } = toleranceBreak;

  return (
    <View className="items-center gap-3">
      <ProgressRing
        progress={getBreakProgress(toleranceBreak)}
        label={formatCheckedDays(toleranceBreak)}
        size={176}
        thickness={14}
      >
        <Text variant={checkedDays.length < 10 ? 'display' : 'title'} maxFontSizeMultiplier={1}>
          {`${checkedDays.length}/${goalDays}`}
        </Text>
        <Text variant="barCaption" color="foregroundMuted">
          days checked
        </Text>
      </ProgressRing>
      <View className="gap-0.5">
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="foregroundMuted" className="text-center">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
