import { resolveRangePreset, type RangePreset } from '@/src/lib/insights/rangePresets';
import { useCheckIns } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { useProducts } from '@/src/stores/productStore';
import { useSessions } from '@/src/stores/sessionStore';
import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

import { useValueWhileFocused } from './useValueWhileFocused';

/** The collections are whole, because some statistics read records from before `range`. */
export type RangeRecords = {
  checkIns: CheckIn[];
  sessions: Session[];
  products: Product[];
  range: DateRange;
};

/** Returns the inputs of the statistics. They do not change while the screen is in the background. */
export function useRangeRecords(rangePreset: RangePreset): RangeRecords {
  const today = useToday();
  const checkIns = useValueWhileFocused(useCheckIns());
  const sessions = useValueWhileFocused(useSessions());
  const products = useValueWhileFocused(useProducts());
  const range = resolveRangePreset(rangePreset, today, checkIns, sessions);
  return { checkIns, sessions, products, range };
}
