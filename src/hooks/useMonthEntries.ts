import { groupEntriesByDate, type DayEntries } from '@/src/lib/history/groupEntriesByDate';
import { useCheckIns } from '@/src/stores/checkInStore';
import { useCopingRuns } from '@/src/stores/copingRunStore';
import { useSessions } from '@/src/stores/sessionStore';

import { useValueWhileFocused } from './useValueWhileFocused';

/** Returns the entries of `month` (`YYYY-MM`) by date. It does not update beneath an editor. */
export function useMonthEntries(month: string): Map<string, DayEntries> {
  const checkIns = useValueWhileFocused(useCheckIns());
  const sessions = useValueWhileFocused(useSessions());
  const copingRuns = useValueWhileFocused(useCopingRuns());
  return groupEntriesByDate({ checkIns, sessions, copingRuns }, month);
}
