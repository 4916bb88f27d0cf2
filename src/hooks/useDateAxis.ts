import { useWindowDimensions } from 'react-native';

import { createDateAxis, type Axis } from '@/src/lib/insights/chartAxes';
import { useToday } from '@/src/stores/clockStore';
import type { DateRange } from '@/src/types/common';

/** In a narrower window, the middle date label can overlap the first. */
const MIN_MIDDLE_TICK_WINDOW_WIDTH = 360;

export function useDateAxis(range: DateRange): Axis {
  const { width } = useWindowDimensions();
  const axis = createDateAxis(range, useToday());
  if (width >= MIN_MIDDLE_TICK_WINDOW_WIDTH) return axis;
  return { ...axis, ticks: axis.ticks.filter((_, index) => index !== 1) };
}
