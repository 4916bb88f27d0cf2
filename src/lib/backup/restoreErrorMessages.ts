import { MAX_BACKUP_BYTE_COUNT, type RestoreError } from '@/src/types/backup';

export const MAX_BACKUP_SIZE_LABEL = `${MAX_BACKUP_BYTE_COUNT / 1_000_000} MB`;

export const RESTORE_ERROR_MESSAGES: Record<RestoreError, { title: string; advice: string }> = {
  unreadable: {
    title: 'That file couldn’t be opened',
    advice: 'If it’s in cloud storage, download it to this phone and try again.',
  },
  tooLarge: {
    title: `That file is larger than ${MAX_BACKUP_SIZE_LABEL}`,
    advice: 'Evenkeel backups are smaller than that. Check that you chose the right file.',
  },
  empty: {
    title: 'That file is empty',
    advice: 'It may not have finished copying. Copy it again, or choose another backup.',
  },
  notBackup: {
    title: 'That isn’t an Evenkeel backup',
    advice: 'Look for a name that starts with evenkeel-backup. Spreadsheets can’t be restored.',
  },
  invalidJson: {
    title: 'That backup is cut short or broken',
    advice: 'It may have been edited, or not finished copying. Get a new copy of the original.',
  },
  newerFormat: {
    title: 'That backup is from a newer version of Evenkeel',
    advice: 'Update the app and try again.',
  },
  invalidContent: {
    title: 'That backup is damaged',
    advice:
      'A value in it is missing or was changed. Choose an unedited copy or an earlier backup.',
  },
  excessiveKdf: {
    title: 'That backup’s password protection is too demanding',
    advice: 'It needs more memory or time than Evenkeel allows. Choose another backup.',
  },
  wrongPassword: {
    title: 'That password doesn’t match this backup',
    advice: 'Check capital letters and try again.',
  },
};
