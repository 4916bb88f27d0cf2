import type { ReactElement } from 'react';

import { WhatHelpsSummaryCard } from '@/src/components/whatHelps/WhatHelpsSummaryCard';
import { useRangeRecords } from '@/src/hooks/useRangeRecords';
import { computeInsights } from '@/src/lib/insights/computeInsights';
import { MIN_PATTERN_CHECK_IN_COUNT } from '@/src/lib/insights/evidence';
import type { RangePreset } from '@/src/lib/insights/rangePresets';

import { ClusterMeansCard } from './ClusterMeansCard';
import { ConditionCountsCard } from './ConditionCountsCard';
import { NextDayCard } from './NextDayCard';
import { SleepCard } from './SleepCard';
import { TooFewCheckIns } from './TooFewCheckIns';
import { TrendCard } from './TrendCard';
import { TriggersCard } from './TriggersCard';
import { WeeklyUseCard } from './WeeklyUseCard';

type Props = { rangePreset: RangePreset; onShowAll: () => void };

export function InsightCards({ rangePreset, onShowAll }: Props): ReactElement {
  const records = useRangeRecords(rangePreset);
  const insights = computeInsights(records.checkIns, records.sessions, records.range);
  const { trend, clusterMeans, conditionCounts, sessionCount } = insights;
  const trendCard = <TrendCard insights={insights} range={records.range} />;
  // What helps rests on sessions alone, so it does not wait for check-ins.
  const whatHelpsCard = records.sessions.length > 0 && (
    <WhatHelpsSummaryCard
      records={records}
      conditionCounts={conditionCounts}
      rangePreset={rangePreset}
    />
  );

  if (!clusterMeans || trend.length < MIN_PATTERN_CHECK_IN_COUNT) {
    return (
      <>
        <TooFewCheckIns records={records} checkInCount={trend.length} onShowAll={onShowAll} />
        {trendCard}
        {whatHelpsCard}
      </>
    );
  }

  return (
    <>
      {trendCard}
      <ClusterMeansCard means={clusterMeans} />
      <SleepCard sleep={insights} />
      {whatHelpsCard}
      <NextDayCard insights={insights} />
      <ConditionCountsCard counts={conditionCounts} totalSessionCount={sessionCount} />
      <WeeklyUseCard insights={insights} records={records} />
      <TriggersCard days={insights.days} />
    </>
  );
}
