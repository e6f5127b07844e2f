import type { BackendClient, Cryptography } from '../../sync-ports';
import { deriveAccountKeys } from './account-keys';
import { hasErrorCode } from './backend-error';
import type { AccountCredentials } from './credentials';

/** Resolves once the account is gone, or this device has no right to erase it. */
export async function eraseAccount(
  backend: BackendClient,
  cryptography: Cryptography,
  { recoveryKey, token }: AccountCredentials,
): Promise<void> {
  const { proof } = await deriveAccountKeys(recoveryKey, cryptography);
  try {
    await backend.eraseAccount(
      token ?? (await backend.joinAccount({ proof })).token,
    );
  } catch (error) {
    if (token && hasErrorCode(error, 'unauthorized')) {
      // The server has lost the token, but may still have the account.
      return eraseAccount(backend, cryptography, { recoveryKey, token: null });
    }
    if (
      !hasErrorCode(error, 'unauthorized', 'device_revoked', 'account_erased')
    )
      throw error;
  }
}

/** Signs `token` out. If `canErase` and no other device uses its account, erases that instead. */
export async function leaveAccount(
  backend: BackendClient,
  token: string,
  { canErase }: { canErase: boolean },
): Promise<void> {
  const { devices } = await backend.listDevices(token);
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  if (canErase && devices.length === 1) await backend.eraseAccount(token);
  else if (currentDevice) await backend.revokeDevice(token, currentDevice.id);
}
