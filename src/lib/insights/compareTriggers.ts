import type { CheckIn } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';
import type { TriggerOption } from '@/src/types/trigger';

import { countIds } from './countIds';
import { summarizeDays, type DayGroup } from './dayGroups';
import { selectRatedDays, type RatedDay } from './selectRecords';

const MAX_TRIGGER_COUNT = 5;

/** The trigger's frequency is `withTrigger.dayCount`. */
export type TriggerComparison = {
  triggerId: string;
  label: string;
  withTrigger: DayGroup;
  withoutTrigger: DayGroup;
};

/**
 * Returns the `maxTriggerCount` most frequent triggers in `range`, most frequent first, each with
 * the rated days that list it and those that do not. Ids that are not in `triggers` are skipped.
 */
export function compareTriggers(
  checkIns: CheckIn[],
  triggers: TriggerOption[],
  range: DateRange,
  maxTriggerCount = MAX_TRIGGER_COUNT,
): TriggerComparison[] {
  const days = selectRatedDays(checkIns, range);
  return countIds(days, ({ checkIn }) => checkIn.triggerIds)
    .flatMap(({ id }) => triggers.find((trigger) => trigger.id === id) ?? [])
    .slice(0, maxTriggerCount)
    .map(({ id, label }) => {
      const hasTrigger = ({ checkIn }: RatedDay): boolean => checkIn.triggerIds.includes(id);
      return {
        triggerId: id,
        label,
        withTrigger: summarizeDays(days.filter(hasTrigger)),
        withoutTrigger: summarizeDays(days.filter((day) => !hasTrigger(day))),
      };
    });
}
