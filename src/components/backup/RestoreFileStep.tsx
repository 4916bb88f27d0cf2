import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useServices } from '@/src/hooks/useServices';
import { createFailure, parseBackup, type ParseResult } from '@/src/lib/backup/parseBackup';
import { RESTORE_ERROR_MESSAGES } from '@/src/lib/backup/restoreErrorMessages';
import { MAX_BACKUP_BYTE_COUNT, type RestoreError } from '@/src/types/backup';

type Props = { error: RestoreError | null; onResult: (result: ParseResult) => void };

export function RestoreFileStep({ error, onResult }: Props): ReactElement {
  const { fileSharing } = useServices();
  const { isRunning, startTask } = useExclusiveTask(pickBackup, () =>
    onResult(createFailure('unreadable')),
  );
  const message = error && RESTORE_ERROR_MESSAGES[error];
  // Clearing it during a pick announces a repeated error again.
  useAnnouncement(message && !isRunning ? `${message.title}. ${message.advice}` : null);

  async function pickBackup(): Promise<void> {
    const result = await fileSharing.pickTextFile(MAX_BACKUP_BYTE_COUNT);
    if (result.status === 'tooLarge') onResult(createFailure('tooLarge'));
    if (result.status === 'picked') onResult(await parseBackup(result.text));
  }

  return (
    <StackScreen
      title="Restore"
      footer={
        <Button
          label={message ? 'Choose another file' : 'Choose backup file'}
          icon="folder-open-outline"
          isBusy={isRunning}
          onPress={startTask}
        />
      }
    >
      {message ? (
        <EmptyState
          icon="alert-circle"
          tone="neutral"
          title={message.title}
          message={`${message.advice} Nothing on this phone has changed.`}
        />
      ) : (
        <EmptyState
          icon="refresh"
          title="Bring your journal back"
          message="Choose a backup made by Evenkeel. You’ll see what’s in it first. Restoring adds what this phone is missing and never deletes anything."
        />
      )}
    </StackScreen>
  );
}
