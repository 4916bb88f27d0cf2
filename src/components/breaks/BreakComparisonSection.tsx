import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { CORRELATION_NOTE } from '@/src/constants/labels';
import {
  BASELINE_DAY_COUNT,
  compareBreakPeriods,
  MIN_COMPARISON_CHECK_IN_COUNT,
  type MeasureComparison,
  type PeriodMean,
} from '@/src/lib/breaks/compareBreakPeriods';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { useCheckIns } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { MAX_SEVERITY } from '@/src/types/checkIn';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

function PeriodTile({ label, mean, count }: PeriodMean & { label: string }): ReactElement {
  const countText = formatCount(count, 'check-in');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${mean?.toFixed(1)}, from ${countText}`}
      className="min-w-[45%] max-w-full grow rounded-tile bg-surface-muted px-3 py-2.5"
    >
      <Text variant="labelStrong" color="foregroundSecondary">
        {label}
      </Text>
      <Text variant="heading">{mean?.toFixed(1)}</Text>
      <Text variant="label" color="foregroundMuted">
        {countText}
      </Text>
    </View>
  );
}

type MeasureProps = MeasureComparison & { title: string; scale: string };

function MeasureRow({ title, scale, before, during }: MeasureProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="foregroundMuted">
          {scale}
        </Text>
      </View>
      {before.mean === null ? (
        <MissingDataNote before={before} during={during} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <PeriodTile label="Before" {...before} />
          <PeriodTile label="During" {...during} />
        </View>
      )}
    </View>
  );
}

function MissingDataNote({ before, during }: MeasureComparison): ReactElement {
  return (
    <Text variant="caption" color="foregroundSecondary">
      {`Averages need ${MIN_COMPARISON_CHECK_IN_COUNT} check-ins on each side. You have ${before.count} before and ${during.count} during.`}
    </Text>
  );
}

type Props = { toleranceBreak: ToleranceBreak };

export function BreakComparisonSection({ toleranceBreak }: Props): ReactElement {
  const checkIns = useCheckIns();
  const today = useToday();
  const { severity, sleepHours, sleepQuality } = compareBreakPeriods(
    toleranceBreak,
    checkIns,
    today,
  );

  return (
    <Section
      title="Before and during"
      description={`Your check-in averages for the ${BASELINE_DAY_COUNT} days before this break, and for its own days.`}
    >
      <Card>
        {severity.before.mean === null ? (
          <MissingDataNote {...severity} />
        ) : (
          <View className="gap-4">
            <MeasureRow title="Symptom severity" scale={`0 to ${MAX_SEVERITY}`} {...severity} />
            <MeasureRow title="Sleep" scale="hours a night" {...sleepHours} />
            <MeasureRow title="Sleep quality" scale="1 to 5" {...sleepQuality} />
            <Text variant="caption" color="foregroundMuted">
              {`${CORRELATION_NOTE}. Withdrawal can affect symptoms and sleep for a while.`}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}
