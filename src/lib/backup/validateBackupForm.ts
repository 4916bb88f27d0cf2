import { MIN_PASSWORD_LENGTH, normalizePassword } from './password';

export type BackupFormValues = {
  /** Null until the user chooses: neither option is a safe default. */
  protection: 'password' | 'none' | null;
  password: string;
  confirmation: string;
};

export type BackupFormError = { fieldName: keyof BackupFormValues; message: string };

/** Returns the user-facing error of the first invalid field, or null if `values` is valid. */
export function validateBackupForm(values: BackupFormValues): BackupFormError | null {
  if (values.protection === null) {
    return { fieldName: 'protection', message: 'Choose with or without a password.' };
  }
  if (values.protection === 'none') return null;

  const password = normalizePassword(values.password);
  if (password.length < MIN_PASSWORD_LENGTH) {
    return { fieldName: 'password', message: `Use at least ${MIN_PASSWORD_LENGTH} characters.` };
  }
  if (password !== normalizePassword(values.confirmation)) {
    return { fieldName: 'confirmation', message: 'The two passwords don’t match.' };
  }
  return null;
}
