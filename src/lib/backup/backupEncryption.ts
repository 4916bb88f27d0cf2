import { argon2idAsync } from '@noble/hashes/argon2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cipher, EncryptedBackup, KdfParameters } from '@/src/types/backup';

import { createFailure, parseBackup, type ParseResult } from './parseBackup';
import { normalizePassword } from './password';
import { stringifyBackupFile } from './serializeBackup';
import { TIME_SLICE_MS } from './timeSlice';

const DEFAULT_KDF_PARAMETERS: KdfParameters = {
  memoryKib: 19_456,
  iterationCount: 2,
  parallelism: 1,
};

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const PASSWORD_CHECK_BYTE_COUNT = 16;

export type EncryptionOptions = {
  password: string;
  cipher: Cipher;
  /** Receives the progress of the key derivation, from 0 to 1, once per whole percent. */
  onProgress?: (progress: number) => void;
  /** Aborting it stops the key derivation and rejects the operation. */
  signal?: AbortSignal;
};

/** Returns the text of an encrypted backup file that contains the plain file `plainText`. */
export async function encryptBackup(
  plainText: string,
  options: EncryptionOptions,
  kdfParameters = DEFAULT_KDF_PARAMETERS,
): Promise<string> {
  const salt = bytesToHex(options.cipher.getRandomBytes(SALT_BYTE_COUNT));
  const { key, passwordCheck } = await deriveKey({ ...kdfParameters, salt }, options);
  const encryptedBackup: EncryptedBackup = {
    encryption: { kdf: 'argon2id', ...kdfParameters, salt, passwordCheck, cipher: 'aes-256-gcm' },
    ciphertext: await options.cipher.encrypt(utf8ToBytes(plainText), key),
  };
  return stringifyBackupFile(encryptedBackup);
}

export async function decryptBackup(
  { encryption, ciphertext }: EncryptedBackup,
  options: EncryptionOptions,
): Promise<ParseResult> {
  const { key, passwordCheck } = await deriveKey(encryption, options);
  if (passwordCheck !== encryption.passwordCheck) return createFailure('wrongPassword');

  const plaintext = await options.cipher.decrypt(ciphertext, key).catch(() => null);
  if (!plaintext) return createFailure('invalidContent');
  return parseBackup(new TextDecoder().decode(plaintext));
}

async function deriveKey(
  { memoryKib, iterationCount, parallelism, salt }: KdfParameters & { salt: string },
  { password, onProgress, signal }: EncryptionOptions,
): Promise<{ key: Uint8Array; passwordCheck: string }> {
  let reportedPercent = -1;

  function reportProgress(progress: number): void {
    if (signal?.aborted) throw new Error('Key derivation was aborted by signal');
    const percent = Math.floor(progress * 100);
    if (percent === reportedPercent) return;
    reportedPercent = percent;
    onProgress?.(percent / 100);
  }

  const output = await argon2idAsync(normalizePassword(password), hexToBytes(salt), {
    m: memoryKib,
    t: iterationCount,
    p: parallelism,
    dkLen: KEY_BYTE_COUNT + PASSWORD_CHECK_BYTE_COUNT,
    asyncTick: TIME_SLICE_MS,
    onProgress: reportProgress,
  });
  return {
    key: output.slice(0, KEY_BYTE_COUNT),
    passwordCheck: bytesToHex(output.slice(KEY_BYTE_COUNT)),
  };
}
