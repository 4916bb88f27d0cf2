import { blake2b } from '@noble/hashes/blake2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { QUARANTINE_KEY_PREFIX } from '@/src/lib/storage/storageKeys';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, type Backup } from '@/src/types/backup';

import { validateJournal, type InvalidValue } from './validateJournal';

const DIGEST_BYTE_COUNT = 16;

/**
 * Returns the text of a plain backup file. Stores are not validated on load, and one invalid value
 * would make the whole file unrestorable, so each such value moves to the file's quarantine.
 */
export async function serializeBackup(
  backup: Backup,
): Promise<{ text: string; invalidValueCount: number }> {
  const { journal, invalidValues } = await validateJournal(backup.journal);
  const quarantine = {
    ...backup.quarantine,
    ...Object.fromEntries(invalidValues.map(createQuarantineEntry)),
  };
  return {
    text: stringifyBackupFile({ ...backup, journal, quarantine }),
    invalidValueCount: invalidValues.length,
  };
}

/**
 * Returns the file header and `body` as JSON in ASCII, so that its length is its byte count and an
 * editor that saves it in a legacy encoding cannot alter the user's text.
 */
export function stringifyBackupFile(body: object): string {
  const file = { format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, ...body };
  return JSON.stringify(file).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The key is a digest of the value, so repeated backups and restores store it only once. */
function createQuarantineEntry({ storeName, value }: InvalidValue): [key: string, json: string] {
  const json = JSON.stringify(value);
  const digest = bytesToHex(blake2b(utf8ToBytes(json), { dkLen: DIGEST_BYTE_COUNT }));
  return [`${QUARANTINE_KEY_PREFIX}invalid/${storeName}/${digest}`, json];
}
