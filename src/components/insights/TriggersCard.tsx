import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarLabel } from '@/src/components/ui/BarLabel';
import { ChartCard } from '@/src/components/ui/ChartCard';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Text } from '@/src/components/ui/Text';
import { compareTriggers, type TriggerComparison } from '@/src/lib/insights/compareTriggers';
import { describeTriggerComparison, describeTriggers } from '@/src/lib/insights/describeInsights';
import { getComparisonEvidence, MIN_GROUP_DAY_COUNT } from '@/src/lib/insights/evidence';
import type { RatedDay } from '@/src/lib/insights/selectRecords';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { useTriggers } from '@/src/stores/triggerStore';

function isComparable({ withTrigger, withoutTrigger }: TriggerComparison): boolean {
  return getComparisonEvidence(withTrigger, withoutTrigger) !== 'insufficient';
}

export function TriggersCard({ days }: { days: RatedDay[] }): ReactElement {
  const comparisons = compareTriggers(days, useTriggers());

  return (
    <ChartCard title="Triggers" summary={describeTriggers(comparisons)}>
      {comparisons.map((comparison) => (
        <TriggerRow key={comparison.triggerId} comparison={comparison} />
      ))}
      {!comparisons.every(isComparable) && (
        <Text variant="caption" color="foregroundMuted">
          {`Severity is compared once a trigger has ${MIN_GROUP_DAY_COUNT} days with it and ${MIN_GROUP_DAY_COUNT} without.`}
        </Text>
      )}
    </ChartCard>
  );
}

function TriggerRow({ comparison }: { comparison: TriggerComparison }): ReactElement {
  const { label, withTrigger, withoutTrigger } = comparison;
  return (
    <View className="gap-1">
      <BarLabel label={label} valueLabel={formatCount(withTrigger.dayCount, 'day')} />
      <ProgressBar
        label={`Share of logged days with ${label}`}
        progress={withTrigger.dayCount / (withTrigger.dayCount + withoutTrigger.dayCount)}
      />
      {isComparable(comparison) && (
        <Text variant="caption" color="foregroundMuted">
          {describeTriggerComparison(comparison)}
        </Text>
      )}
    </View>
  );
}
