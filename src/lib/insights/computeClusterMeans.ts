import { mean } from 'simple-statistics';

import { CLUSTER_IDS, type ClusterId } from '@/src/types/checkIn';

import type { RatedDay } from './selectRecords';

export type ClusterMeans = Record<ClusterId, number>;

/** Returns the mean rating (0–4) of each cluster, or null if `days` is empty. */
export function computeClusterMeans(days: RatedDay[]): ClusterMeans | null {
  if (days.length === 0) return null;
  const computeMean = (clusterId: ClusterId): number =>
    mean(days.map(({ checkIn }) => checkIn[clusterId] ?? 0));

  return {
    intrusion: computeMean('intrusion'),
    avoidance: computeMean('avoidance'),
    moodThinking: computeMean('moodThinking'),
    alertness: computeMean('alertness'),
  };
}

/** Returns the cluster ids by descending mean. */
export function rankClusters(means: ClusterMeans): ClusterId[] {
  return [...CLUSTER_IDS].sort((first, second) => means[second] - means[first]);
}
