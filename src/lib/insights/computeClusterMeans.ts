import { computeMean } from '@/src/lib/collections/computeMean';
import { CLUSTER_IDS, type ClusterId } from '@/src/types/checkIn';

import type { RatedDay } from './selectRecords';

export type ClusterMeans = Record<ClusterId, number>;

/** Returns the mean rating (0–4) of each cluster, or null if `days` is empty. */
export function computeClusterMeans(days: RatedDay[]): ClusterMeans | null {
  if (days.length === 0) return null;
  const computeClusterMean = (clusterId: ClusterId): number =>
    computeMean(days, ({ checkIn }) => checkIn[clusterId] ?? 0);

  return {
    intrusion: computeClusterMean('intrusion'),
    avoidance: computeClusterMean('avoidance'),
    moodThinking: computeClusterMean('moodThinking'),
    alertness: computeClusterMean('alertness'),
  };
}

/** Returns the cluster ids by descending mean. */
export function rankClusters(means: ClusterMeans): ClusterId[] {
  return [...CLUSTER_IDS].sort((first, second) => means[second] - means[first]);
}
