import type { ReactElement } from 'react';

import { ChartCard } from '@/src/components/ui/ChartCard';
import { CLUSTER_LABELS } from '@/src/constants/labels';
import { rankClusters, type ClusterMeans } from '@/src/lib/insights/computeClusterMeans';
import { describeClusterMeans, formatMean } from '@/src/lib/insights/describeInsights';
import { MAX_CLUSTER_RATING } from '@/src/types/checkIn';

import { BarChart } from './BarChart';

export function ClusterMeansCard({ means }: { means: ClusterMeans }): ReactElement {
  const bars = rankClusters(means).map((clusterId) => ({
    label: CLUSTER_LABELS[clusterId],
    value: means[clusterId],
    valueLabel: formatMean(means[clusterId]),
  }));

  return (
    <ChartCard title="What affects you most" summary={describeClusterMeans(means)}>
      <BarChart bars={bars} maxValue={MAX_CLUSTER_RATING} axisTitle="Average rating" />
    </ChartCard>
  );
}
