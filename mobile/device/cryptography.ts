import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Cryptography } from '../src/sync-ports';

export const cryptography: Cryptography = {
  // Expo's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  // Where Expo converts to base64 in JavaScript, it does so byte by byte, which slows a large sync.
  createCipher: async (keyBytes) => {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      encrypt: async (plaintext, additionalData) => {
        const sealedData = await aesEncryptAsync(plaintext, key, {
          additionalData: toBase64(additionalData),
        });
        return toBase64(await sealedData.combined());
      },
      decrypt: async (sealedText, additionalData) => {
        // On Android, fromCombined accepts bytes but not base64.
        const sealedData = AESSealedData.fromCombined(fromBase64(sealedText));
        const buffer = await aesDecryptAsync(sealedData, key, {
          additionalData: toBase64(additionalData),
        });
        // Android returns its whole output buffer, whose size is only an upper bound.
        const { combinedSize, ivSize, tagSize } = sealedData;
        return buffer.subarray(0, combinedSize - ivSize - tagSize);
      },
    };
  },
};
