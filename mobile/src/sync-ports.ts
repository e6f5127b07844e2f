import type {
  CompanionKeyList,
  CompanionKeyRequest,
  Cursor,
  Checkpoint,
  DeviceList,
  DeviceToken,
  EncryptedRecord,
  Enrollment,
  InvoicePage,
  IssuedCompanionKey,
  PushReceipt,
  RecordPage,
} from '@ebbwise/contracts';

/** Its invoices are validated one by one, so that a malformed one blocks no other. */
export type UnvalidatedInvoicePage = Omit<InvoicePage, 'invoices'> & {
  invoices: unknown[];
};

/** The operations of contracts/openapi.yaml. Each rejects with a `BackendError`. */
export interface BackendClient {
  createAccount: (enrollment: Enrollment) => Promise<DeviceToken>;
  joinAccount: (enrollment: Enrollment) => Promise<DeviceToken>;
  eraseAccount: (token: string) => Promise<void>;
  listDevices: (token: string) => Promise<DeviceList>;
  revokeDevice: (token: string, id: string) => Promise<void>;
  pushRecords: (
    token: string,
    records: EncryptedRecord[],
    query?: { checkpoint?: Checkpoint },
  ) => Promise<PushReceipt>;
  pullRecords: (
    token: string,
    query?: { since?: Cursor; checkpoint?: Checkpoint },
  ) => Promise<RecordPage>;
  createCompanionKey: (
    token: string,
    request: CompanionKeyRequest,
  ) => Promise<IssuedCompanionKey>;
  listCompanionKeys: (token: string) => Promise<CompanionKeyList>;
  revokeCompanionKey: (token: string, id: string) => Promise<void>;
  listInvoices: (
    token: string,
    since?: Cursor,
  ) => Promise<UnvalidatedInvoicePage>;
  deleteInvoices: (token: string, until: Cursor) => Promise<void>;
}

/** AES-256-GCM under one key. Sealed data is the nonce, ciphertext and tag, in base64. */
export interface Cipher {
  encrypt: (
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<string>;
  /** Rejects if `sealedData` or `additionalData` was altered. */
  decrypt: (
    sealedData: string,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
}

export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  createCipher: (key: Uint8Array) => Promise<Cipher>;
}

/** Holds secrets, which never move to another device with a backup. */
export interface SecureStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
}

export interface Network {
  /** Calls `listener` whenever a connection becomes available. Returns the unsubscriber. */
  subscribeToReconnect: (listener: () => void) => () => void;
}

export interface SyncServices {
  /** Null in a build that has no server address. */
  backend: BackendClient | null;
  cryptography: Cryptography;
  deviceName: string;
  network: Network;
  secureStore: SecureStore;
}
