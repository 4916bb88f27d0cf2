import * as z from 'zod/mini';

import { timestampSchema } from './common';
import type { Journal } from './journal';

/** The value of `format`, the first property of every backup file. */
export const BACKUP_FORMAT = 'evenkeel-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 50_000_000;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().check(z.positive()),
});

/** `journal` is validated record by record, by `validateJournal`. */
export const plainBackupSchema = z.object({
  createdAt: timestampSchema,
  isPartial: z.boolean(),
  journal: z.record(z.string(), z.unknown()),
  quarantine: z.record(z.string(), z.string()),
});

const hex128BitSchema = z.string().check(z.regex(/^[0-9a-f]{32}$/));

export const encryptedBackupSchema = z.object({
  encryption: z.object({
    kdf: z.literal('argon2id'),
    memoryKib: z.int().check(z.gte(32)),
    iterationCount: z.int().check(z.positive()),
    parallelism: z.int().check(z.positive()),
    salt: hex128BitSchema,
    /** The KDF output that follows the key. It distinguishes a wrong password from corruption. */
    passwordCheck: hex128BitSchema,
    cipher: z.literal('aes-256-gcm'),
  }),
  /** The result of `Cipher.encrypt` for a whole plain backup file. */
  ciphertext: z.string(),
});

export type EncryptedBackup = z.infer<typeof encryptedBackupSchema>;

export type KdfParameters = { memoryKib: number; iterationCount: number; parallelism: number };

/** Raw values by storage key. Every key starts with `QUARANTINE_KEY_PREFIX`. */
export type Quarantine = Record<string, string>;

export type Backup = {
  createdAt: string;
  /** True if part of the storage was unreadable when the backup was created. */
  isPartial: boolean;
  journal: Journal;
  quarantine: Quarantine;
};

export type RestoreError =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'notBackup'
  | 'invalidJson'
  | 'newerFormat'
  | 'invalidContent'
  | 'excessiveKdf'
  | 'wrongPassword';

/** AES-256-GCM. A ciphertext is the base64 of the 12-byte IV, the data and the 16-byte tag. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<string>;
  /** Rejects if `ciphertext` is malformed or fails authentication. */
  decrypt(ciphertext: string, key: Uint8Array): Promise<Uint8Array>;
}
