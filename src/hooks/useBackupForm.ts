import { useState } from 'react';
import { Keyboard } from 'react-native';

import { encryptBackup } from '@/src/lib/backup/backupEncryption';
import { MAX_BACKUP_SIZE_LABEL } from '@/src/lib/backup/restoreErrorMessages';
import { serializeBackup } from '@/src/lib/backup/serializeBackup';
import {
  validateBackupForm,
  type BackupFormError,
  type BackupFormValues,
} from '@/src/lib/backup/validateBackupForm';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { cipher } from '@/src/services/cipher';
import { showDialog } from '@/src/stores/dialogStore';
import { collectBackup } from '@/src/stores/journalBackup';
import { updateSettings } from '@/src/stores/settingsStore';
import { showToast } from '@/src/stores/toastStore';
import { MAX_BACKUP_BYTE_COUNT, type Backup } from '@/src/types/backup';

import { useDeferredShare } from './useDeferredShare';
import { useExclusiveTask } from './useExclusiveTask';
import { useScrollToField } from './useScrollToField';
import { useServices } from './useServices';

const INITIAL_VALUES: BackupFormValues = { protection: null, password: '', confirmation: '' };
const FAILURE_MESSAGE = 'The backup couldn’t be made. Check your phone’s free space and try again.';
const TOO_LARGE_MESSAGE = `This backup would be over ${MAX_BACKUP_SIZE_LABEL}, which is too large to restore. A backup without a password is smaller, and so are spreadsheets.`;

export type BackupForm = {
  values: BackupFormValues;
  error: BackupFormError | null;
  failureMessage: string | null;
  isBusy: boolean;
  /** From 0 to 1 during key derivation, otherwise null. */
  progress: number | null;
  updateValues: (changes: Partial<BackupFormValues>) => void;
  submitForm: () => void;
  scroller: ReturnType<typeof useScrollToField<keyof BackupFormValues>>;
};

/** Creates a backup and opens the share sheet. Unmounting cancels a backup in progress. */
export function useBackupForm(): BackupForm {
  const { storage } = useServices();
  const shareFile = useDeferredShare();
  const scroller = useScrollToField<keyof BackupFormValues>();
  const [values, setValues] = useState(INITIAL_VALUES);
  const [error, setError] = useState<BackupFormError | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  async function shareBackup(signal: AbortSignal): Promise<void> {
    const hasPassword = values.protection === 'password';
    setProgress(hasPassword ? 0 : null);
    setFailureMessage(null);
    Keyboard.dismiss();

    const backup = await collectBackup(storage);
    const { text, invalidValueCount } = await serializeBackup(backup);
    const options = { password: values.password, cipher, onProgress: setProgress, signal };
    const contents = hasPassword ? await encryptBackup(text, options) : text;
    if (contents.length > MAX_BACKUP_BYTE_COUNT) return setFailureMessage(TOO_LARGE_MESSAGE);

    const fileName = `evenkeel-backup-${getTimestampDate(backup.createdAt)}.json`;
    await shareFile({ fileName, mimeType: 'application/json', contents, encoding: 'utf8' }, signal);
    if (!backup.isPartial) updateSettings({ lastBackupAt: backup.createdAt });
    reportResult(backup, invalidValueCount);
  }

  const { isRunning, startTask } = useExclusiveTask(shareBackup, () =>
    setFailureMessage(FAILURE_MESSAGE),
  );

  return {
    scroller,
    values,
    error,
    failureMessage,
    isBusy: isRunning,
    progress: isRunning ? progress : null,
    updateValues(changes) {
      // The form must keep showing the password that the running backup uses.
      if (isRunning) return;
      setValues((current) => ({ ...current, ...changes }));
      setError(null);
    },
    submitForm() {
      const newError = validateBackupForm(values);
      setError(newError);
      if (newError) scroller.scrollToField(newError.fieldName);
      else startTask();
    },
  };
}

/** The share sheet does not report a cancellation, so no message claims that the file was saved. */
function reportResult({ isPartial }: Backup, invalidValueCount: number): void {
  if (!isPartial && invalidValueCount === 0) {
    showToast('Backup made. Check that it’s where you saved it.');
    return;
  }
  void showDialog({
    title: 'Backup made, with gaps',
    message: isPartial
      ? 'It holds everything that could be read. What couldn’t be read is only on this phone.'
      : `It keeps a copy of ${formatCount(invalidValueCount, 'damaged item')} that won’t show in your journal after a restore. Everything else will.`,
    actions: [{ id: 'close', label: 'OK' }],
  });
}
