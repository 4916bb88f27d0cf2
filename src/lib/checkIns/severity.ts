import {
  MAX_CLUSTER_RATING,
  MAX_SEVERITY,
  type CheckIn,
  type CheckInAnswers,
} from '@/src/types/checkIn';

/** Returns the sum of the four cluster ratings (0–16), or null for a draft. */
export function getSeverity(checkIn: CheckIn): number | null {
  return checkIn.status === 'complete' ? sumClusterRatings(checkIn) : null;
}

export function sumClusterRatings(answers: CheckInAnswers): number {
  const { intrusion, avoidance, moodThinking, alertness } = answers;
  return (intrusion ?? 0) + (avoidance ?? 0) + (moodThinking ?? 0) + (alertness ?? 0);
}

/** Maps `severity` (0–16) to an index (0–4) of the theme's severity scale. */
export function getSeverityColorIndex(severity: number): number {
  return Math.round((severity / MAX_SEVERITY) * MAX_CLUSTER_RATING);
}
