import { countIds } from '@/src/lib/collections/countIds';
import type { TriggerOption } from '@/src/types/trigger';

import { summarizeDays, type DayGroup } from './dayGroups';
import type { RatedDay } from './selectRecords';

const MAX_TRIGGER_COUNT = 5;

/** The trigger's frequency is `withTrigger.dayCount`. */
export type TriggerComparison = {
  triggerId: string;
  label: string;
  withTrigger: DayGroup;
  withoutTrigger: DayGroup;
};

/**
 * Returns the `maxTriggerCount` most frequent triggers of `days`, most frequent first, each with
 * the rated days that list it and those that do not. Ids that are not in `triggers` are skipped.
 */
export function compareTriggers(
  days: RatedDay[],
  triggers: TriggerOption[],
  maxTriggerCount = MAX_TRIGGER_COUNT,
): TriggerComparison[] {
  return countIds(days, ({ checkIn }) => checkIn.triggerIds)
    .flatMap(({ id }) => triggers.find((trigger) => trigger.id === id) ?? [])
    .slice(0, maxTriggerCount)
    .map(({ id, label }) => {
      const daysWithTrigger: RatedDay[] = [];
      const otherDays: RatedDay[] = [];
      days.forEach((day) =>
        (day.checkIn.triggerIds.includes(id) ? daysWithTrigger : otherDays).push(day),
      );
      return {
        triggerId: id,
        label,
        withTrigger: summarizeDays(daysWithTrigger),
        withoutTrigger: summarizeDays(otherDays),
      };
    });
}
