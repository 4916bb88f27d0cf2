import { useEffect } from 'react';

import { endGracePeriod, lockApp, startGracePeriod } from '@/src/stores/lockStore';
import { useSetting } from '@/src/stores/settingsStore';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

/** Locks the app after its time in the background, and hides it in the app switcher. */
export function useAppLock(): void {
  const { authentication } = useServices();
  const isEnabled = useSetting('appLockEnabled');

  // `inactive` is ignored: iOS enters it for every system prompt, the unlock prompt included.
  useAppStateChange((status) => {
    if (status === 'background') startGracePeriod();
    if (status === 'active') endGracePeriod();
  });

  // Android can relaunch the app within one process, and that launch must start locked too.
  useEffect(() => lockApp, []);

  useEffect(() => {
    if (!isEnabled) return;
    void authentication.setAppSwitcherProtection(true);
    return () => void authentication.setAppSwitcherProtection(false);
  }, [authentication, isEnabled]);
}
