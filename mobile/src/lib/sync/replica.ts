import type { StoredRecord } from '@ebbwise/core';

import type { SecureStore } from '../../sync-ports';
import type { RecordStorage, WriteOptions } from '../storage';
import type { TaskQueue } from '../task-queue';
import {
  type Credentials,
  readCredentials,
  writeCredentials,
} from './credentials';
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
  /** Spares each poll from reading the keychain. */
  private cachedCredentials: Credentials | null = null;

  constructor(dependencies: ReplicaDependencies) {
    this.dependencies = dependencies;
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
    const { secureStore } = this.dependencies;
    return this.enqueue(async () => {
      this.cachedCredentials ??= await readCredentials(secureStore);
      return this.cachedCredentials;
    });
  }

  /** `onUpdated` runs before any other write. */
  updateCredentials(
    getUpdates: (credentials: Credentials) => Partial<Credentials>,
    onUpdated?: () => Promise<void>,
  ): Promise<void> {
    const { secureStore } = this.dependencies;
    return this.enqueue(async () => {
      // Cleared first, because a write that rejects may still have landed.
      this.cachedCredentials = null;
      const credentials = await readCredentials(secureStore);
      await writeCredentials(secureStore, {
        ...credentials,
        ...getUpdates(credentials),
      });
      await onUpdated?.();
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
