import { createStore, type StoreApi } from 'zustand';

import type { StoreName } from '@/src/types/journal';

import type { PersistedStore } from './persistedStore';

export interface ValueStore<Value> extends PersistedStore<Value> {
  state: StoreApi<Value>;
}

/** Creates a store of one object under the key `name`. Untouched `defaults` are not stored. */
export function createValueStore<Value extends object>(
  name: StoreName,
  defaults: Value,
): ValueStore<Value> {
  const state = createStore<Value>(() => defaults);

  return {
    name,
    state,
    isValidEntry: (key, data) =>
      key === name && typeof data === 'object' && data !== null && !Array.isArray(data),
    hydrate(entries) {
      if (!entries.has(name)) return entries;
      state.setState({ ...defaults, ...(entries.get(name) as Value) }, true);
      return new Map([[name, state.getState()]]);
    },
    getEntries: () => new Map(state.getState() === defaults ? [] : [[name, state.getState()]]),
    getData: state.getState,
    replaceData: (value) => state.setState(value, true),
    reset: () => state.setState(defaults, true),
    subscribe: state.subscribe,
  };
}
