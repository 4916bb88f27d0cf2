import { QUARANTINE_KEY_PREFIX } from '@/src/lib/storage/storageKeys';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  encryptedBackupSchema,
  plainBackupSchema,
  type Backup,
  type EncryptedBackup,
  type KdfParameters,
  type RestoreError,
} from '@/src/types/backup';

import { validateJournal } from './validateJournal';

/** About seven times the work of `DEFAULT_KDF_PARAMETERS`. More could exhaust a phone. */
const MAX_KDF_PARAMETERS: KdfParameters = { memoryKib: 65_536, iterationCount: 4, parallelism: 4 };

export type ParseResult =
  | { status: 'valid'; backup: Backup }
  | { status: 'encrypted'; encryptedBackup: EncryptedBackup }
  | { status: 'failed'; error: RestoreError };

export function createFailure(error: RestoreError): ParseResult {
  return { status: 'failed', error };
}

/** Validates the whole text of a backup file. One invalid value rejects the file. */
export async function parseBackup(fileText: string): Promise<ParseResult> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return createFailure('empty');

  const file = parseJson(text);
  const header = backupHeaderSchema.safeParse(file).data;
  if (!header) {
    if (!text.includes(`"${BACKUP_FORMAT}"`)) return createFailure('notBackup');
    return createFailure(file === undefined ? 'invalidJson' : 'invalidContent');
  }
  if (header.formatVersion > BACKUP_FORMAT_VERSION) return createFailure('newerFormat');

  const encryptedBackup = encryptedBackupSchema.safeParse(file).data;
  if (!encryptedBackup) return parsePlainBackup(file);
  if (isExcessive(encryptedBackup.encryption)) return createFailure('excessiveKdf');
  return { status: 'encrypted', encryptedBackup };
}

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isExcessive({ memoryKib, iterationCount, parallelism }: KdfParameters): boolean {
  return (
    memoryKib > MAX_KDF_PARAMETERS.memoryKib ||
    iterationCount > MAX_KDF_PARAMETERS.iterationCount ||
    parallelism > MAX_KDF_PARAMETERS.parallelism
  );
}

async function parsePlainBackup(file: unknown): Promise<ParseResult> {
  const plainBackup = plainBackupSchema.safeParse(file).data;
  if (!plainBackup) return createFailure('invalidContent');

  // Restore writes these keys verbatim, so any other prefix could overwrite the journal.
  const quarantineKeys = Object.keys(plainBackup.quarantine);
  if (!quarantineKeys.every((key) => key.startsWith(QUARANTINE_KEY_PREFIX))) {
    return createFailure('invalidContent');
  }

  const { journal, invalidValues } = await validateJournal(plainBackup.journal);
  if (invalidValues.length > 0) return createFailure('invalidContent');
  return { status: 'valid', backup: { ...plainBackup, journal } };
}
