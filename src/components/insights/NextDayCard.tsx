import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarLabel } from '@/src/components/ui/BarLabel';
import { ChartCard } from '@/src/components/ui/ChartCard';
import { Notice } from '@/src/components/ui/Notice';
import { countDatesInBreaks } from '@/src/lib/insights/breakRanges';
import type { NextDayInsights } from '@/src/lib/insights/computeNextDay';
import {
  describeBreakOverlap,
  describeNextDay,
  formatMean,
} from '@/src/lib/insights/describeInsights';
import { getComparisonEvidence } from '@/src/lib/insights/evidence';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { useBreaks } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import { MAX_SEVERITY } from '@/src/types/checkIn';

import { BarChart } from './BarChart';

export function NextDayCard({ insights }: { insights: NextDayInsights }): ReactElement {
  const { nextDay, noSessionDates } = insights;
  const breakDayCount = countDatesInBreaks(noSessionDates, useBreaks(), useToday());
  const breakNote = describeBreakOverlap(breakDayCount, noSessionDates.length);
  const evidence = getComparisonEvidence(nextDay.afterSession, nextDay.afterNoSession);
  const groups = [
    { label: 'After a session', ...nextDay.afterSession },
    { label: 'After no session', ...nextDay.afterNoSession },
  ];

  return (
    <ChartCard
      title="Use and the next day"
      summary={describeNextDay(nextDay)}
      isEarly={evidence === 'early'}
      footer={breakNote !== null && <Notice message={breakNote} />}
    >
      {evidence === 'insufficient' ? (
        <View className="gap-1">
          {groups.map(({ label, dayCount }) => (
            <BarLabel key={label} label={label} valueLabel={formatCount(dayCount, 'day')} />
          ))}
        </View>
      ) : (
        <BarChart
          bars={groups.map(({ label, dayCount, meanSeverity }) => ({
            label: `${label} (${formatCount(dayCount, 'day')})`,
            value: meanSeverity ?? 0,
            valueLabel: formatMean(meanSeverity),
          }))}
          maxValue={MAX_SEVERITY}
          axisTitle="Average severity"
        />
      )}
    </ChartCard>
  );
}
