import defaultTriggers from '@/src/constants/triggers.json';
import type { Trigger, TriggerOption } from '@/src/types/trigger';

/** Returns the default triggers with their stored edits, then the custom ones. Includes archived. */
export function listTriggers(storedTriggers: Trigger[]): TriggerOption[] {
  const triggerById = new Map<string, TriggerOption>(
    defaultTriggers.map(({ id, label }) => [id, { id, label, custom: false, archived: false }]),
  );
  for (const trigger of storedTriggers) triggerById.set(trigger.id, trigger);
  return [...triggerById.values()];
}
