import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Cipher } from '@/src/types/backup';

/** The 12-byte IV encodes to 16 characters without padding, so the base64 splits after it. */
const IV_BASE64_LENGTH = 16;
const TAG_BYTE_COUNT = 16;

export const cipher: Cipher = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, key) {
    // `fromParts` decodes base64 natively on both platforms; `fromCombined` throws on Android.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, IV_BASE64_LENGTH),
      ciphertext.slice(IV_BASE64_LENGTH),
      TAG_BYTE_COUNT,
    );
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
    // Android returns its whole output buffer, sized by `getOutputSize`, which is an upper bound.
    return plaintext.subarray(0, sealedData.combinedSize - sealedData.ivSize - TAG_BYTE_COUNT);
  },
};
