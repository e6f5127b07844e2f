import { noop } from 'es-toolkit/function';

import type { BackendClient, SyncServices } from '../../sync-ports';
import { eraseAccount, leaveAccount } from './account-cleanup';
import { deriveAccountKeys, getFingerprint } from './account-keys';
import { BackendError } from './backend-error';
import type { AccountCredentials } from './credentials';
import { generateRecoveryKey, type RecoveryKey } from './recovery-key';
import { Replica, type ReplicaDependencies } from './replica';
import { createEnrollment, type Session } from './session';
import { INITIAL_SYNC_STATE, type Suspension } from './sync-state';

export type AccountDependencies = ReplicaDependencies &
  Omit<SyncServices, 'network'>;

/** This device's membership of an account: creating, joining, leaving and erasing it. */
export class Account {
  replica: Replica;
  private readonly dependencies: AccountDependencies;
  /** Valid until its replica is replaced, which every change of account or token does. */
  private session: Session | null = null;

  constructor(dependencies: AccountDependencies) {
    this.dependencies = dependencies;
    this.replica = new Replica(dependencies);
  }

  async getRecoveryKey(): Promise<RecoveryKey | null> {
    const { account } = await this.replica.readCredentials();
    return account?.recoveryKey ?? null;
  }

  /** True if this ledger already belongs to the account of `recoveryKey`. */
  isOwnKey(recoveryKey: RecoveryKey): boolean {
    return (
      this.replica.getState().keyFingerprint === getFingerprint(recoveryKey)
    );
  }

  /** Creates the account on first use. Resolves to null if there is nothing to sync with. */
  async openSession(): Promise<Session | null> {
    const { replica } = this;
    if (replica.getState().suspension) return null;
    if (this.session?.replica === replica) return this.session;
    const credentials =
      (await replica.readCredentials()).account ??
      (await this.createCredentials(replica));
    if (!credentials) return null;

    const backend = this.getBackend();
    const { recoveryKey } = credentials;
    const keys = await deriveAccountKeys(
      recoveryKey,
      this.dependencies.cryptography,
    );
    let { token } = credentials;
    if (token === null) {
      token = await this.requestToken(backend.createAccount, recoveryKey);
      await replica.updateCredentials(() => ({
        account: { recoveryKey, token },
      }));
    }
    this.session = { backend, replica, recoveryKey, keys, token };
    return this.session;
  }

  /** Rejects with the code `unauthorized` if no account has `recoveryKey`. */
  async join(recoveryKey: RecoveryKey): Promise<void> {
    const backend = this.getBackend();
    const token = await this.requestToken(backend.joinAccount, recoveryKey);
    const { account: previous } = await this.replica.readCredentials();
    // Until a first merge, the previous account has records that this device lacks.
    const canErase = previous !== null && this.isOwnKey(previous.recoveryKey);
    await this.switchCredentials({ recoveryKey, token });
    // Best effort: a failure leaves only an unused token or an encrypted copy.
    if (previous?.token)
      await leaveAccount(backend, previous.token, { canErase }).catch(noop);
  }

  /** Replaces a token that the server has lost, and the account if that is lost too. */
  async reconnect(): Promise<void> {
    const recoveryKey = await this.getRecoveryKey();
    if (!recoveryKey) return this.suspend('needsKey');
    const token = await this.requestToken(
      this.getBackend().createAccount,
      recoveryKey,
    );
    await this.switchCredentials({ recoveryKey, token });
  }

  /** Stops syncing, and keeps the ledger and its queue. Only `disconnected` keeps the key. */
  async suspend(suspension: Suspension): Promise<void> {
    const isKeyLost = suspension !== 'disconnected';
    // The iOS keychain outlives an uninstall, so a fresh install can be refused too.
    if (isKeyLost && this.replica.isEmpty()) return this.resetAccount();

    const replica = this.replaceReplica();
    await replica.updateState({ suspension });
    if (isKeyLost) await replica.updateCredentials(() => ({ account: null }));
  }

  /** Makes the next session create an account under a new recovery key. */
  async resetAccount(): Promise<void> {
    const replica = this.replaceReplica();
    await replica.updateCredentials(() => ({ account: null }));
    await replica.updateState(INITIAL_SYNC_STATE);
  }

  /** Leaves the account and runs `clearLedger`, even offline. `finishErasures` does the rest. */
  queueErasure(clearLedger: () => Promise<void>): Promise<void> {
    return this.replaceReplica().queueErasure(clearLedger);
  }

  async finishErasures(): Promise<void> {
    const { replica } = this;
    const credentials = await replica.readCredentials();
    for (const account of credentials.pendingErasures) {
      await eraseAccount(
        this.getBackend(),
        this.dependencies.cryptography,
        account,
      );
      await replica.updateCredentials(({ pendingErasures }) => ({
        pendingErasures: pendingErasures.slice(1),
      }));
    }
  }

  private async createCredentials(
    replica: Replica,
  ): Promise<AccountCredentials | null> {
    if (replica.getState().keyFingerprint) {
      // A phone restored from backup has its ledger but none of its secrets.
      await replica.updateState({ suspension: 'needsKey' });
      return null;
    }
    // An empty device may be about to join an account, and would orphan its own.
    if (replica.isEmpty()) return null;

    const account = {
      recoveryKey: generateRecoveryKey(this.dependencies.cryptography),
      token: null,
    };
    await replica.updateCredentials(() => ({ account }));
    return account;
  }

  private async requestToken(
    enroll: BackendClient['joinAccount'],
    recoveryKey: RecoveryKey,
  ): Promise<string> {
    const { cryptography, deviceName } = this.dependencies;
    const keys = await deriveAccountKeys(recoveryKey, cryptography);
    return (await enroll(await createEnrollment(keys, deviceName))).token;
  }

  private async switchCredentials(account: AccountCredentials): Promise<void> {
    const replica = this.replaceReplica();
    await replica.updateCredentials(() => ({ account }));
    await replica.updateState({ suspension: null });
  }

  /** Discards whatever a sync in progress would still write. */
  private replaceReplica(): Replica {
    this.replica.close();
    this.replica = new Replica(this.dependencies);
    return this.replica;
  }

  private getBackend(): BackendClient {
    if (!this.dependencies.backend) throw new BackendError('unreachable');
    return this.dependencies.backend;
  }
}
