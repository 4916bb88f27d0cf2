import { useStore } from 'zustand';

import { listTriggers } from '@/src/lib/triggers/listTriggers';
import type { Trigger, TriggerOption } from '@/src/types/trigger';

import { createCollectionStore } from './persistence/createCollectionStore';

/** Holds custom triggers, and default triggers once they have been edited. */
export const triggerStore = createCollectionStore<Trigger>({ name: 'triggers' });

/** Returns default and custom triggers, archived ones included. */
export function useTriggers(): TriggerOption[] {
  return listTriggers(useStore(triggerStore.state, (state) => state.records));
}
