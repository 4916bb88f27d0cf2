import { formatCount } from '@/src/lib/text/formatNumbers';

const SECONDS_PER_MINUTE = 60;

/** `1:18 left` */
export function formatRemainingTime(totalSeconds: number): string {
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds} left`;
}

/** `About 2 minutes left`. A screen reader would repeat a label that changed every second. */
export function describeRemainingTime(totalSeconds: number): string {
  if (totalSeconds < SECONDS_PER_MINUTE) return 'Less than a minute left';
  return `About ${formatCount(Math.round(totalSeconds / SECONDS_PER_MINUTE), 'minute')} left`;
}
