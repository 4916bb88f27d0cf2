import { formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { useSetting } from '@/src/stores/settingsStore';

export function useLastBackupLabel(): string {
  const lastBackupAt = useSetting('lastBackupAt');
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatFullDate(getTimestampDate(lastBackupAt))}`;
}
