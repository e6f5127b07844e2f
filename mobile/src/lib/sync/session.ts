import type { Enrollment } from '@ebbwise/contracts';

import type { BackendClient } from '../../sync-ports';
import type { AccountKeys } from './account-keys';
import type { RecoveryKey } from './recovery-key';
import type { Replica } from './replica';

/** Keeps an encrypted name within the contract's limit for a label. */
export const MAX_NAME_LENGTH = 60;

/** This device, signed in to its account. */
export interface Session {
  backend: BackendClient;
  replica: Replica;
  recoveryKey: RecoveryKey;
  keys: AccountKeys;
  token: string;
}

export async function createEnrollment(
  keys: AccountKeys,
  deviceName: string,
): Promise<Enrollment> {
  return {
    proof: keys.proof,
    label: await keys.encryptLabel(deviceName.slice(0, MAX_NAME_LENGTH)),
  };
}
