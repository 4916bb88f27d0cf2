import { useStore } from 'zustand';

import { listTriggers } from '@/src/lib/triggers/listTriggers';
import type { Trigger, TriggerOption } from '@/src/types/trigger';

import { createCollectionStore } from './persistence/createCollectionStore';
import { applyRecordChanges, createRecordFields } from './recordFields';

/** Holds custom triggers, and default triggers once they have been edited. */
export const triggerStore = createCollectionStore<Trigger>({ name: 'triggers' });

/** Returns default and custom triggers, archived ones included. */
export function useTriggers(): TriggerOption[] {
  return listTriggers(useStore(triggerStore.state, (state) => state.records));
}

export function addTrigger(label: string): void {
  triggerStore.saveRecord({ ...createRecordFields(), label, custom: true, archived: false });
}

/** The id never changes, so past check-ins keep the trigger. A default gains its timestamps here. */
export function updateTrigger(
  trigger: TriggerOption,
  changes: Partial<Pick<Trigger, 'label' | 'archived'>>,
): void {
  triggerStore.saveRecord(applyRecordChanges({ ...createRecordFields(), ...trigger }, changes));
}
