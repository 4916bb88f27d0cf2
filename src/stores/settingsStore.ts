import { useStore } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/src/types/settings';

import { createValueStore } from './persistence/createValueStore';

export const settingsStore = createValueStore('settings', DEFAULT_SETTINGS);

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(settingsStore.state, (settings) => settings[key]);
}

export function updateSettings(changes: Partial<Settings>): void {
  settingsStore.state.setState(changes);
}
