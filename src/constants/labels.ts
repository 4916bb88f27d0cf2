import type { ClusterId } from '@/src/types/checkIn';
import type { ProductType } from '@/src/types/product';
import type { Method } from '@/src/types/session';

export const CLUSTER_LABELS: Record<ClusterId, string> = {
  intrusion: 'Intrusion',
  avoidance: 'Avoidance',
  moodThinking: 'Mood & thinking',
  alertness: 'Alertness',
};

export const MOOD_LABELS: Record<number, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Very good',
};

export const SLEEP_QUALITY_LABELS: Record<number, string> = {
  1: 'Very poor',
  2: 'Poor',
  3: 'Fair',
  4: 'Good',
  5: 'Very good',
};

export const METHOD_LABELS: Record<Method, string> = {
  'flower-smoke': 'Smoked',
  vape: 'Vape',
  concentrate: 'Concentrate',
  edible: 'Edible',
  tincture: 'Tincture',
  topical: 'Topical',
  other: 'Other',
};

export const PRODUCT_TYPE_LABELS: Record<ProductType, string> = {
  indica: 'Indica',
  sativa: 'Sativa',
  hybrid: 'Hybrid',
  unknown: 'Not sure',
};

/** The answers to "Did it help?", by `Session.helped`. */
export const HELPED_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1, label: 'A little' },
  { value: 2, label: 'A lot' },
  { value: 3, label: 'Fully' },
];

export const CORRELATION_NOTE = 'Correlation, not cause';

export const DISCLAIMER =
  'Evenkeel is not a medical device. It does not diagnose, treat, cure or prevent any condition, and it is not affiliated with the VA or the Department of Defense. Talk with a health professional about your care.';

export const UNMONITORED_NOTE = 'Nobody monitors this journal.';
