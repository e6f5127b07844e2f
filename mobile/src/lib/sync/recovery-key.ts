import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { z } from 'zod';

import type { Cryptography } from '../../sync-ports';

const SECRET_BYTE_COUNT = 32;
const CHECKSUM_BYTE_COUNT = 3;
const KEY_LENGTH = 56;
const KEY_ALPHABET = /^[0-9A-HJKMNP-TV-Z]*$/;
const TYPO_MESSAGE = 'That key has a typo. Check it and try again';

/** A 256-bit secret and its checksum in Crockford's base 32, with no separators. */
export type RecoveryKey = string;

function encodeSecret(secret: Uint8Array): RecoveryKey {
  const checksum = sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT);
  return base32crockford.encode(concatBytes(secret, checksum));
}

export function decodeSecret(key: RecoveryKey): Uint8Array {
  return base32crockford.decode(key).subarray(0, SECRET_BYTE_COUNT);
}

export function generateRecoveryKey(cryptography: Cryptography): RecoveryKey {
  return encodeSecret(cryptography.getRandomBytes(SECRET_BYTE_COUNT));
}

/** Returns `key` in groups of four characters, separated by spaces. */
export function formatRecoveryKey(key: RecoveryKey): string {
  return key.replace(/.{4}(?!$)/g, '$& ');
}

function normalizeKeyText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Parses typed or scanned text, ignoring case, separators and look-alike letters. */
export const recoveryKeyInputSchema = z
  .string()
  .overwrite(normalizeKeyText)
  .pipe(
    z
      .string()
      .length(
        KEY_LENGTH,
        `A recovery key has ${KEY_LENGTH} letters and digits`,
      ),
  )
  .pipe(z.string().regex(KEY_ALPHABET, TYPO_MESSAGE))
  .pipe(
    z
      .string()
      .refine((key) => encodeSecret(decodeSecret(key)) === key, TYPO_MESSAGE),
  );
