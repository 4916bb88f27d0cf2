import { randomFillSync, randomUUID } from 'node:crypto';

import { nodeCipher } from './nodeCipher';

function createSealedData(bytes: Buffer, ivSize: number) {
  return {
    bytes,
    ivSize,
    combinedSize: bytes.length,
    combined: async (encoding?: 'base64') => (encoding ? bytes.toString(encoding) : bytes),
  };
}

/** The part of expo-crypto that the app uses. As in the library, a string input is base64. */
export const expoCryptoMock = {
  randomUUID,
  getRandomValues: randomFillSync,
  AESEncryptionKey: { import: async (bytes: Uint8Array) => ({ bytes }) },
  AESSealedData: {
    fromParts(iv: string, ciphertextWithTag: string) {
      const ivBytes = Buffer.from(iv, 'base64');
      const bytes = Buffer.concat([ivBytes, Buffer.from(ciphertextWithTag, 'base64')]);
      return createSealedData(bytes, ivBytes.length);
    },
  },
  async aesEncryptAsync(plaintext, key) {
    const combined = await nodeCipher.encrypt(plaintext, key.bytes);
    return createSealedData(Buffer.from(combined, 'base64'), 12);
  },
  /** Pads the result with zeros, as Android does when `getOutputSize` overestimates. */
  async aesDecryptAsync(sealedData, key) {
    const output = new Uint8Array(sealedData.combinedSize - sealedData.ivSize);
    output.set(await nodeCipher.decrypt(sealedData.bytes.toString('base64'), key.bytes));
    return output;
  },
};
