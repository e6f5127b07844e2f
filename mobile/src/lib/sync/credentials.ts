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

export async function readCredentials(
  secureStore: SecureStore,
): Promise<Credentials> {
  const text = await secureStore.get(STORAGE_KEY);
  return text === null
    ? { account: null, pendingErasures: [] }
    : (JSON.parse(text) as Credentials);
}

export function writeCredentials(
  secureStore: SecureStore,
  credentials: Credentials,
): Promise<void> {
  return secureStore.set(STORAGE_KEY, JSON.stringify(credentials));
}
