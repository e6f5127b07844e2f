import type { SecureStore } from '../../sync-ports';
import type { RecoveryKey } from './recovery-key';

const STORAGE_KEY = 'sync-credentials';

export interface AccountCredentials {
  recoveryKey: RecoveryKey;
  /** Null until the server has created the account. */
  token: string | null;
}

/** Stored as one value, so that every change to it is atomic. */
export interface Credentials {
  account: AccountCredentials | null;
  /** Accounts that the user deleted, kept until the server has erased them. */
  pendingErasures: AccountCredentials[];
}

function parseCredentials(text: string | null): Credentials {
  return text === null
    ? { account: null, pendingErasures: [] }
    : (JSON.parse(text) as Credentials);
}

/** Caches the credentials, so that a poll does not read the keychain. Calls must not overlap. */
export class CredentialStore {
  private readonly secureStore: SecureStore;
  private cachedCredentials: Credentials | null = null;

  constructor(secureStore: SecureStore) {
    this.secureStore = secureStore;
  }

  async read(): Promise<Credentials> {
    this.cachedCredentials ??= parseCredentials(
      await this.secureStore.get(STORAGE_KEY),
    );
    return this.cachedCredentials;
  }

  write(credentials: Credentials): Promise<void> {
    // Cleared rather than replaced, because a write that rejects may or may not have landed.
    this.cachedCredentials = null;
    return this.secureStore.set(STORAGE_KEY, JSON.stringify(credentials));
  }
}
