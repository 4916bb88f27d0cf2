import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useScrollToField } from '@/src/hooks/useScrollToField';
import { decryptBackup } from '@/src/lib/backup/backupEncryption';
import { createFailure, type ParseResult } from '@/src/lib/backup/parseBackup';
import { normalizePassword } from '@/src/lib/backup/password';
import { RESTORE_ERROR_MESSAGES } from '@/src/lib/backup/restoreErrorMessages';
import { cipher } from '@/src/services/cipher';
import type { EncryptedBackup } from '@/src/types/backup';

import { PasswordField } from './PasswordField';
import { PasswordProgress } from './PasswordProgress';

const TITLE = 'This backup has a password';

type Props = {
  encryptedBackup: EncryptedBackup;
  onResult: (result: ParseResult) => void;
};

export function RestorePasswordStep({ encryptedBackup, onResult }: Props): ReactElement {
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);
  const { scrollRef, contentRef, registerField, scrollToField } = useScrollToField<'password'>();
  useAnnouncement(TITLE);

  function showError(message: string): void {
    setError(message);
    scrollToField('password');
  }

  async function openBackup(signal: AbortSignal): Promise<void> {
    setError(null);
    setProgress(0);
    Keyboard.dismiss();
    const options = { password, cipher, onProgress: setProgress, signal };
    const result = await decryptBackup(encryptedBackup, options);
    if (result.status === 'failed' && result.error === 'wrongPassword') {
      const { title, advice } = RESTORE_ERROR_MESSAGES.wrongPassword;
      showError(`${title}. ${advice}`);
    } else if (!signal.aborted) onResult(result);
  }

  const { isRunning, startTask } = useExclusiveTask(openBackup, () =>
    onResult(createFailure('unreadable')),
  );

  function submitPassword(): void {
    if (normalizePassword(password) === '') showError('Enter the password for this backup.');
    else startTask();
  }

  return (
    <StackScreen
      title="Restore"
      scrollRef={scrollRef}
      footer={
        <>
          {isRunning && <PasswordProgress label="Unlocking your backup" progress={progress} />}
          <Button label="Open backup" isBusy={isRunning} onPress={submitPassword} />
        </>
      }
    >
      <View ref={contentRef}>
        <Card className="py-1">
          <ListRow
            title={TITLE}
            subtitle="Enter the one you chose for it."
            leading={<IconTile icon="lock-closed" />}
          />
          <View ref={registerField('password')}>
            <PasswordField
              label="Password"
              value={password}
              error={error}
              isVisible={isVisible}
              readOnly={isRunning}
              returnKeyType="done"
              onChangeText={setPassword}
              onSubmitEditing={submitPassword}
            />
          </View>
          <SwitchRow title="Show password" isOn={isVisible} onChange={setIsVisible} />
        </Card>
      </View>
    </StackScreen>
  );
}
