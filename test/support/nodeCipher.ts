import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/src/types/backup';

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const nodeCipher: Cipher = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),

  async encrypt(plaintext, key) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_BYTE_COUNT));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const data = bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(data), decipher.final()]));
  },
};
