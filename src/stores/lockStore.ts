import { AppState } from 'react-native';
import { create } from 'zustand';

import { hasGracePeriodExpired, type ClockReading } from '@/src/lib/lock/gracePeriod';

import { settingsStore, useSetting } from './settingsStore';

/** `suspended` is in the background: covered, but unlocked again if it returns in time. */
type LockState =
  { status: 'locked' | 'unlocked' } | { status: 'suspended'; suspendedAt: ClockReading };

/** It starts locked, and applies only while the setting `appLockEnabled` is true. */
const useLockStore = create<{ lock: LockState }>(() => ({ lock: { status: 'locked' } }));

function readClocks(): ClockReading {
  return { wallClockMs: Date.now(), monotonicMs: performance.now() };
}

export function useLockStatus(): LockState['status'] {
  const status = useLockStore(({ lock }) => lock.status);
  return useSetting('appLockEnabled') ? status : 'unlocked';
}

export function isAppLocked(): boolean {
  return settingsStore.getData().appLockEnabled && useLockStore.getState().lock.status === 'locked';
}

export function lockApp(): void {
  useLockStore.setState({ lock: { status: 'locked' } });
}

export function unlockApp(): void {
  useLockStore.setState({ lock: { status: 'unlocked' } });
  // A prompt can succeed after the `background` event, which found the app still locked.
  if (AppState.currentState === 'background') startGracePeriod();
}

export function startGracePeriod(): void {
  if (useLockStore.getState().lock.status !== 'unlocked') return;
  useLockStore.setState({ lock: { status: 'suspended', suspendedAt: readClocks() } });
}

export function endGracePeriod(): void {
  const { lock } = useLockStore.getState();
  if (lock.status !== 'suspended') return;
  if (hasGracePeriodExpired(lock.suspendedAt, readClocks())) lockApp();
  else unlockApp();
}
