import type { ReactElement } from 'react';

import { ChartCard } from '@/src/components/ui/ChartCard';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { getCountAxisMax } from '@/src/lib/insights/chartAxes';
import type { ConditionCount } from '@/src/lib/insights/countConditions';
import { describeConditions } from '@/src/lib/insights/describeInsights';
import { formatInteger } from '@/src/lib/text/formatNumbers';

import { BarChart } from './BarChart';

type Props = { counts: ConditionCount[]; totalSessionCount: number };

export function ConditionCountsCard({ counts, totalSessionCount }: Props): ReactElement {
  const bars = counts.map(({ conditionId, sessionCount }) => ({
    label: getConditionName(conditionId),
    value: sessionCount,
    valueLabel: formatInteger(sessionCount),
  }));

  return (
    <ChartCard
      title="Sessions by condition"
      summary={describeConditions(counts, totalSessionCount)}
    >
      {bars.length > 0 && (
        <BarChart
          bars={bars}
          maxValue={getCountAxisMax(bars.map(({ value }) => value))}
          axisTitle="Sessions"
        />
      )}
    </ChartCard>
  );
}
