import { computeMean } from '@/src/lib/collections/computeMean';
import { addDaysToDate, createTrailingRange } from '@/src/lib/dates/dayIndex';
import { selectRatedDays, type RatedDay } from '@/src/lib/insights/selectRecords';
import type { CheckIn } from '@/src/types/checkIn';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { getBreakRange } from './getBreakRange';

export const BASELINE_DAY_COUNT = 14;
export const MIN_COMPARISON_CHECK_IN_COUNT = 5;

/** `count` is the number of complete check-ins that answered the question. */
export type PeriodMean = { mean: number | null; count: number };

/** Both means are null unless each count is at least `MIN_COMPARISON_CHECK_IN_COUNT`. */
export type MeasureComparison = { before: PeriodMean; during: PeriodMean };

export type BreakComparison = Record<'severity' | 'sleepHours' | 'sleepQuality', MeasureComparison>;

/**
 * Compares the complete check-ins of the `BASELINE_DAY_COUNT` days before `toleranceBreak` with
 * those of its own days up to `today`, checked or not.
 */
export function compareBreakPeriods(
  toleranceBreak: ToleranceBreak,
  checkIns: CheckIn[],
  today: string,
): BreakComparison {
  const baselineEndDate = addDaysToDate(toleranceBreak.startDate, -1);
  const before = selectRatedDays(
    checkIns,
    createTrailingRange(baselineEndDate, BASELINE_DAY_COUNT),
  );
  const breakRange = getBreakRange(toleranceBreak, today);
  const during = breakRange ? selectRatedDays(checkIns, breakRange) : [];

  function compareMeasure(getValue: (day: RatedDay) => number | null): MeasureComparison {
    const beforeValues = before.map(getValue).filter((value) => value !== null);
    const duringValues = during.map(getValue).filter((value) => value !== null);
    const isComparable =
      Math.min(beforeValues.length, duringValues.length) >= MIN_COMPARISON_CHECK_IN_COUNT;
    return {
      before: summarizeValues(beforeValues, isComparable),
      during: summarizeValues(duringValues, isComparable),
    };
  }

  return {
    severity: compareMeasure(({ severity }) => severity),
    sleepHours: compareMeasure(({ checkIn }) => checkIn.sleepHours),
    sleepQuality: compareMeasure(({ checkIn }) => checkIn.sleepQuality),
  };
}

function summarizeValues(values: number[], isComparable: boolean): PeriodMean {
  return {
    mean: isComparable ? computeMean(values, (value) => value) : null,
    count: values.length,
  };
}
