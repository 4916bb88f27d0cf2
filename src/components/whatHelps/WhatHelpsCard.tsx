import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/src/components/ui/Badge';
import { BarLabel } from '@/src/components/ui/BarLabel';
import { Card, CARD_CLASS } from '@/src/components/ui/Card';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { getHelpedShare, type WhatHelpsRow } from '@/src/lib/whatHelps/computeWhatHelps';
import {
  describeHelped,
  describeRowSource,
  describeSideEffect,
  formatHelpedRatio,
  listRowDetails,
  TOO_FEW_RATINGS_LABEL,
} from '@/src/lib/whatHelps/describeWhatHelps';
import { useSetting } from '@/src/stores/settingsStore';

import { RowHeader } from './RowHeader';
import { SideEffectBadges } from './SideEffectBadges';

type Props = { row: WhatHelpsRow; onPress?: () => void };

export function WhatHelpsCard({ row, onPress }: Props): ReactElement {
  const source = describeRowSource(row, useSetting('unitsPct'));
  const details = listRowDetails(row);

  const content = (
    <>
      <RowHeader row={row} subtitle={source} hasChevron={onPress !== undefined} />
      <View className="gap-0.5">
        {row.ratedCount > 0 && (
          <View className="gap-1 pb-1.5">
            <BarLabel label="Helped a lot or fully" valueLabel={formatHelpedRatio(row)} />
            <ProgressBar label={describeHelped(row)} progress={getHelpedShare(row)} />
          </View>
        )}
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="foregroundMuted">
            {detail}
          </Text>
        ))}
      </View>
      <SideEffectBadges sideEffects={row.prioritySideEffects} />
      {!row.isComparable && <Badge label={TOO_FEW_RATINGS_LABEL} tone="info" />}
    </>
  );

  if (!onPress) return <Card>{content}</Card>;

  const label = [
    row.name,
    source,
    describeHelped(row),
    ...row.prioritySideEffects.map(describeSideEffect),
    ...(row.isComparable ? [] : [TOO_FEW_RATINGS_LABEL]),
    ...details,
  ].join('. ');

  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint="Opens these sessions"
      onPress={() => onPress()}
      className={`${CARD_CLASS} p-4`}
    >
      {/* `label` covers the content, whose accessible views would be extra TalkBack stops. */}
      <View aria-hidden className="gap-3">
        {content}
      </View>
    </Touchable>
  );
}
