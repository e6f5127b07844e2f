import { base64 } from '@scure/base';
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

  createCipher: async (keyBytes) => {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      encrypt: async (plaintext, additionalData) => {
        const sealedData = await aesEncryptAsync(plaintext, key, {
          additionalData,
        });
        return sealedData.combined('base64');
      },
      decrypt: async (sealedText, additionalData) => {
        // On Android, fromCombined accepts bytes but not base64.
        const sealedData = AESSealedData.fromCombined(
          base64.decode(sealedText),
        );
        const buffer = await aesDecryptAsync(sealedData, key, {
          additionalData,
        });
        // Android returns its whole output buffer, whose size is only an upper bound.
        const { combinedSize, ivSize, tagSize } = sealedData;
        return buffer.subarray(0, combinedSize - ivSize - tagSize);
      },
    };
  },
};
