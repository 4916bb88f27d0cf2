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
import { showDialog, showMessageDialog } from '@/src/stores/dialogStore';
import { collectBackup } from '@/src/stores/journalBackup';
import { updateSettings } from '@/src/stores/settingsStore';
import { showToast } from '@/src/stores/toastStore';
import { MAX_BACKUP_BYTE_COUNT, type Backup } from '@/src/types/backup';

import { useDeferredShare } from './useDeferredShare';
import { useExclusiveTask } from './useExclusiveTask';
import { useScrollToField } from './useScrollToField';
import { useServices } from './useServices';

const INITIAL_VALUES: BackupFormValues = { protection: null, password: '', confirmation: '' };
const FAILURE_DIALOG = {
  title: 'The backup couldn’t be made',
  message: 'Check your phone’s free space and try again.',
};
const SIZE_LIMIT_DIALOG = {
  title: 'No backup was made',
  message: `It would be over ${MAX_BACKUP_SIZE_LABEL}, which is too large to restore. A backup without a password is smaller, and so are spreadsheets.`,
};

export type BackupForm = {
  values: BackupFormValues;
  error: BackupFormError | null;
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
  const [progress, setProgress] = useState<number | null>(null);

  async function shareBackup(signal: AbortSignal): Promise<void> {
    const hasPassword = values.protection === 'password';
    setProgress(hasPassword ? 0 : null);
    Keyboard.dismiss();

    const backup = await collectBackup(storage);
    const { text, invalidValueCount } = await serializeBackup(backup);
    const options = { password: values.password, cipher, onProgress: setProgress, signal };
    const contents = hasPassword ? await encryptBackup(text, options) : text;
    if (contents.length > MAX_BACKUP_BYTE_COUNT) return showMessageDialog(SIZE_LIMIT_DIALOG);

    const fileName = `evenkeel-backup-${getTimestampDate(backup.createdAt)}.json`;
    await shareFile({ fileName, mimeType: 'application/json', contents, encoding: 'utf8' }, signal);
    void confirmBackupSaved(backup, invalidValueCount);
  }

  const { isRunning, startTask } = useExclusiveTask(shareBackup, () =>
    showMessageDialog(FAILURE_DIALOG),
  );

  return {
    scroller,
    values,
    error,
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

function describeGaps({ isPartial }: Backup, invalidValueCount: number): string | null {
  if (isPartial) {
    return 'It has gaps. It holds everything that could be read, and the rest is only on this phone.';
  }
  if (invalidValueCount === 0) return null;
  return `It keeps a copy of ${formatCount(invalidValueCount, 'damaged item')} that won’t show in your journal after a restore. Everything else will.`;
}

/** The share sheet does not report a cancellation, so only the user's answer sets `lastBackupAt`. */
async function confirmBackupSaved(backup: Backup, invalidValueCount: number): Promise<void> {
  const actionId = await showDialog({
    title: 'Did you save the backup?',
    message:
      describeGaps(backup, invalidValueCount) ??
      'Evenkeel can’t tell whether the file was saved or sent.',
    actions: [
      { id: 'saved', label: 'Yes, I saved it' },
      { id: 'unsaved', label: 'No, not yet', variant: 'plain' },
    ],
  });
  if (actionId === 'unsaved') showToast('No new backup. Tap Make backup to try again.');
  if (actionId === 'saved' && !backup.isPartial) updateSettings({ lastBackupAt: backup.createdAt });
}
