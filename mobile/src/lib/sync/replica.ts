import type { StoredRecord } from '@ebbwise/core';

import type { SecureStore } from '../../sync-ports';
import type { RecordStorage, WriteOptions } from '../storage';
import type { TaskQueue } from '../task-queue';
import { type Credentials, CredentialStore } from './credentials';
import type { LocalRecords, MergePlan } from './merge';
import { readSyncState, type SyncState } from './sync-state';

export interface ReplicaDependencies {
  storage: RecordStorage;
  secureStore: SecureStore;
  /** The queue that also serializes the user's edits. */
  enqueueWrite: TaskQueue;
  /** Writes to `storage`, and updates the ledger that the screens show. */
  writeRecords: (
    records: readonly StoredRecord[],
    options: WriteOptions,
  ) => Promise<void>;
}

/**
 * Sync's handle on this device's data. A closed handle rejects writes, so a
 * response for an account that the user has since left cannot reach the ledger.
 */
export class Replica {
  isClosed = false;
  private readonly dependencies: ReplicaDependencies;
  private readonly credentialStore: CredentialStore;

  constructor(dependencies: ReplicaDependencies) {
    this.dependencies = dependencies;
    this.credentialStore = new CredentialStore(dependencies.secureStore);
  }

  close(): void {
    this.isClosed = true;
  }

  assertOpen(): void {
    if (this.isClosed) throw new Error('The replica handle is closed');
  }

  getState(): SyncState {
    return readSyncState(this.dependencies.storage.getDeviceState());
  }

  isEmpty(): boolean {
    return this.dependencies.storage.listRecords().length === 0;
  }

  listQueuedRecords(): StoredRecord[] {
    return this.dependencies.storage.listQueuedRecords();
  }

  readCredentials(): Promise<Credentials> {
    return this.enqueue(() => this.credentialStore.read());
  }

  updateCredentials(
    getUpdates: (credentials: Credentials) => Partial<Credentials>,
  ): Promise<void> {
    return this.enqueue(async () => {
      const credentials = await this.credentialStore.read();
      await this.credentialStore.write({
        ...credentials,
        ...getUpdates(credentials),
      });
    });
  }

  /** Marks the account for erasure and runs `clearLedger`, with no other write in between. */
  queueErasure(clearLedger: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      const credentials = await this.credentialStore.read();
      const { account, pendingErasures } = credentials;
      try {
        await this.credentialStore.write({
          account: null,
          pendingErasures: pendingErasures.concat(account ?? []),
        });
        await clearLedger();
      } catch (error) {
        // The user is told that nothing was deleted, so the account has to stay too.
        await this.credentialStore.write(credentials);
        throw error;
      }
    });
  }

  updateState(updates: Partial<SyncState>): Promise<void> {
    return this.acknowledge([], updates);
  }

  /** Dequeues `records` and applies `updates`, in one commit. */
  acknowledge(
    records: readonly StoredRecord[],
    updates: Partial<SyncState>,
  ): Promise<void> {
    return this.enqueue(() =>
      this.dependencies.storage.acknowledge(
        records,
        this.toDeviceState(updates),
      ),
    );
  }

  /** Plans and stores a merge with no edit in between. `updates` commit last. */
  merge(
    planMerge: (local: LocalRecords) => MergePlan,
    updates: Partial<SyncState>,
  ): Promise<void> {
    const { storage, writeRecords } = this.dependencies;
    return this.enqueue(async () => {
      const { recordsToQueue, recordsToStore } = planMerge(storage);
      await storage.requeue(recordsToQueue);
      await writeRecords(recordsToStore, {
        isQueued: false,
        deviceState: this.toDeviceState(updates),
      });
    });
  }

  private toDeviceState(updates: Partial<SyncState>) {
    return { sync: { ...this.getState(), ...updates } };
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.dependencies.enqueueWrite(() => {
      this.assertOpen();
      return task();
    });
  }
}
