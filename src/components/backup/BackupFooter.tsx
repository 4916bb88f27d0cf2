import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import type { BackupForm } from '@/src/hooks/useBackupForm';

import { PasswordProgress } from './PasswordProgress';

export function BackupFooter({ form }: { form: BackupForm }): ReactElement {
  return (
    <>
      {form.progress !== null && (
        <PasswordProgress label="Locking your backup" progress={form.progress} />
      )}
      <Button
        label="Make backup"
        icon="share-outline"
        isBusy={form.isBusy}
        onPress={form.submitForm}
      />
    </>
  );
}
