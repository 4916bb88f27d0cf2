import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useServices } from '@/src/hooks/useServices';
import { showMessageDialog } from '@/src/stores/dialogStore';
import { unlockApp } from '@/src/stores/lockStore';
import { updateSettings, useSetting } from '@/src/stores/settingsStore';
import { showToast } from '@/src/stores/toastStore';

function explainMissingPasscode(): void {
  showMessageDialog({
    title: 'Set a phone passcode first',
    message:
      'App lock uses the passcode, face or fingerprint that unlocks this phone. Add one in system settings, then come back.',
  });
}

/** Turning the lock on requires a successful prompt, which proves that the user can get back in. */
export function AppLockRow(): ReactElement {
  const { authentication } = useServices();
  const isEnabled = useSetting('appLockEnabled');

  async function toggleLock(): Promise<void> {
    const appLockEnabled = !isEnabled;
    const result = await authentication.authenticate(
      appLockEnabled ? 'Turn on app lock' : 'Turn off app lock',
    );
    if (result === 'cancelled') return;
    if (result === 'failed') return showToast('Your phone couldn’t confirm it’s you. Try again.');
    if (result === 'notEnrolled' && appLockEnabled) return explainMissingPasscode();
    unlockApp();
    updateSettings({ appLockEnabled });
  }

  const { startTask } = useExclusiveTask(toggleLock);

  return (
    <SwitchRow
      title="App lock"
      subtitle={isEnabled ? 'Locks after a minute away' : 'Face, fingerprint or passcode'}
      leading={<IconTile icon="lock-closed" />}
      isOn={isEnabled}
      onChange={startTask}
    />
  );
}
