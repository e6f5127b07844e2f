import type { EncryptedRecord } from '@ebbwise/contracts';
import { isTombstone, type StoredRecord } from '@ebbwise/core';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad } from '@scure/base';

import type { Cryptography } from '../../sync-ports';
import { decodeSecret, type RecoveryKey } from './recovery-key';

const KEY_BYTE_COUNT = 32;
const LABEL_CONTEXT = 'label';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** Everything that is derived from a recovery key. Only `proof` is sent to the server. */
export interface AccountKeys {
  proof: string;
  encryptRecord: (record: StoredRecord) => Promise<EncryptedRecord>;
  /** Rejects if the payload or any of its metadata was altered. */
  decryptRecord: (record: EncryptedRecord) => Promise<StoredRecord>;
  encryptLabel: (text: string) => Promise<string>;
  decryptLabel: (label: string) => Promise<string>;
}

/** Identifies `secret` in storage that is not secure. */
export function getFingerprint(secret: string): string {
  return base64urlnopad.encode(sha256(textEncoder.encode(secret)));
}

function serializeMetadata({
  id,
  updatedAt,
  deleted,
}: Omit<EncryptedRecord, 'payload'>): string {
  return JSON.stringify([id, updatedAt, deleted]);
}

export async function deriveAccountKeys(
  recoveryKey: RecoveryKey,
  cryptography: Cryptography,
): Promise<AccountKeys> {
  const secret = decodeSecret(recoveryKey);
  const deriveKey = (purpose: string) =>
    hkdf(
      sha256,
      secret,
      undefined,
      textEncoder.encode(`ebbwise/v1/${purpose}`),
      KEY_BYTE_COUNT,
    );

  const cipher = await cryptography.createCipher(deriveKey('encryption'));
  const encryptText = (text: string, context: string) =>
    cipher.encrypt(textEncoder.encode(text), textEncoder.encode(context));
  const decryptText = async (sealedData: string, context: string) =>
    textDecoder.decode(
      await cipher.decrypt(sealedData, textEncoder.encode(context)),
    );

  // Plain ids reveal record types, invoice numbers and period dates.
  const idHasher = hmac.create(sha256, deriveKey('record-id'));
  const hashId = (id: string) =>
    base64urlnopad.encode(
      idHasher.clone().update(textEncoder.encode(id)).digest(),
    );

  return {
    proof: base64urlnopad.encode(deriveKey('proof')),
    encryptRecord: async (record) => {
      const metadata = {
        id: hashId(record.id),
        updatedAt: new Date(record.updatedAt).toISOString(),
        deleted: isTombstone(record),
      };
      const payload = await encryptText(
        JSON.stringify(record),
        serializeMetadata(metadata),
      );
      return { ...metadata, payload };
    },
    decryptRecord: async (encrypted) => {
      const text = await decryptText(
        encrypted.payload,
        serializeMetadata(encrypted),
      );
      return JSON.parse(text) as StoredRecord;
    },
    encryptLabel: (text) => encryptText(text, LABEL_CONTEXT),
    decryptLabel: (label) => decryptText(label, LABEL_CONTEXT),
  };
}
