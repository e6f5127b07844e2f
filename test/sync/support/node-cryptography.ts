import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
} from 'node:crypto';

import type { Cryptography } from '@ebbwise/mobile/src/sync-ports';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Native AES-GCM in the layout that expo-crypto uses. Pass seeded bytes for a repeatable run. */
export function createNodeCryptography(
  getRandomBytes: Cryptography['getRandomBytes'] = randomBytes,
): Cryptography {
  return {
    getRandomBytes,
    createCipher: async (keyBytes) => {
      const key = createSecretKey(keyBytes);
      return {
        encrypt: async (plaintext, additionalData) => {
          const nonce = getRandomBytes(NONCE_BYTE_COUNT);
          const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(
            additionalData,
          );
          return Buffer.concat([
            nonce,
            cipher.update(plaintext),
            cipher.final(),
            cipher.getAuthTag(),
          ]).toString('base64');
        },
        decrypt: async (sealedData, additionalData) => {
          const bytes = Buffer.from(sealedData, 'base64');
          const decipher = createDecipheriv(
            'aes-256-gcm',
            key,
            bytes.subarray(0, NONCE_BYTE_COUNT),
          )
            .setAAD(additionalData)
            .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
          return Buffer.concat([
            decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)),
            decipher.final(),
          ]);
        },
      };
    },
  };
}
