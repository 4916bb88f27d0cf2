import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { FieldError } from '@/src/components/ui/FieldError';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useServices } from '@/src/hooks/useServices';
import { unlockApp } from '@/src/stores/lockStore';
import { showToast } from '@/src/stores/toastStore';

const TITLE = 'Evenkeel is locked';

/** It prompts only when Unlock is pressed, because the system prompt covers the crisis bar. */
export function LockScreen(): ReactElement {
  const { authentication } = useServices();
  const [status, setStatus] = useState<'idle' | 'prompting' | 'failed'>('idle');

  useAnnouncement(TITLE);
  // Back must not reach the navigator beneath.
  useAndroidBack(() => BackHandler.exitApp());

  // A link can open a screen beneath the lock that focuses a field.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  async function requestUnlock(): Promise<void> {
    setStatus('prompting');
    const result = await authentication.authenticate('Unlock Evenkeel');
    if (result === 'cancelled') return setStatus('idle');
    if (result === 'failed') return setStatus('failed');

    // Without a device passcode no prompt can succeed, and the journal would be locked forever.
    unlockApp();
    if (result === 'notEnrolled') showToast('App lock needs a passcode on this phone to work.');
  }

  return (
    <ScreenLayout
      footer={
        <>
          <FieldError message={status === 'failed' ? 'That didn’t unlock it. Try again.' : null} />
          <Button
            label="Unlock"
            icon="lock-open"
            isBusy={status === 'prompting'}
            onPress={() => void requestUnlock()}
          />
        </>
      }
    >
      <View className="grow justify-center">
        <EmptyState
          icon="lock-closed"
          title={TITLE}
          message="Unlock it the way you unlock this phone. The help buttons above work without unlocking."
        />
      </View>
    </ScreenLayout>
  );
}
