export const MIN_PASSWORD_LENGTH = 8;

/**
 * Returns the KDF input for `password`. Keyboards differ in Unicode composition, and a pasted
 * password often has a space around it. Changing this function locks users out of their backups.
 */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC').trim();
}
