import type { RecordLookup, StoredRecord } from '@ebbwise/core';
import { difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';

import type { KeyValueStore } from '../../ports';
import { createTaskQueue } from '../task-queue';
import {
  removeDamagedCopies,
  removeObsoleteKeys,
  removeUncommittedKeys,
} from './cleanup';
import {
  type Commit,
  COMMIT_PREFIX,
  type DeviceState,
  type Entry,
  MAX_ENTRIES_PER_VALUE,
  serializeCommit,
} from './format';
import { salvageValues } from './salvage';
import { planShards } from './shards';
import {
  createEmptySnapshot,
  readSnapshot,
  type Snapshot,
  updateSnapshot,
} from './snapshot';

const MAX_JOURNAL_LENGTH = 50;

export interface WriteOptions {
  /** False for records that came from the server. */
  isQueued?: boolean;
  /** Merged into the device state in the same commit. */
  deviceState?: DeviceState;
}

/**
 * Durable storage for records and their sync queue. Every write takes effect
 * through a single key, and reaches memory only after that key is written.
 */
export class RecordStorage {
  private readonly enqueue = createTaskQueue();
  private readonly store: KeyValueStore;
  private snapshot: Snapshot;

  private constructor(store: KeyValueStore, snapshot: Snapshot) {
    this.store = store;
    this.snapshot = snapshot;
  }

  static async open(store: KeyValueStore): Promise<RecordStorage> {
    const storage = new RecordStorage(store, await readSnapshot(store));
    // Not awaited, so that the launch does not wait for it.
    void storage.enqueue(() => storage.collectGarbage());
    return storage;
  }

  /** Replaces a store that cannot be opened with a checkpoint of its readable values. */
  static async salvage(
    store: KeyValueStore,
    mapDeviceState: (state: DeviceState, isComplete: boolean) => DeviceState,
  ): Promise<void> {
    const { shards, entries, deviceState, hasCheckpoint, sequence } =
      await salvageValues(store);
    const storage = new RecordStorage(store, {
      ...createEmptySnapshot(sequence),
      shards,
    });
    await storage.writeCheckpoint(
      entries,
      mapDeviceState(deviceState, hasCheckpoint),
    );
  }

  readonly getRecord: RecordLookup = (id) =>
    this.snapshot.entries.get(id)?.record;

  /** Includes tombstones and unknown record types. */
  listRecords(): StoredRecord[] {
    return Array.from(this.snapshot.entries.values(), ({ record }) => record);
  }

  listQueuedRecords(): StoredRecord[] {
    return [...this.snapshot.entries.values()]
      .filter(({ isQueued }) => isQueued)
      .map(({ record }) => record);
  }

  getDeviceState(): DeviceState {
    return this.snapshot.deviceState;
  }

  /** Stores all of `records` or, if it rejects, none. */
  write(
    records: readonly StoredRecord[],
    { isQueued = true, deviceState = {} }: WriteOptions = {},
  ): Promise<void> {
    const entries = records.map((record) => ({ record, isQueued }));
    return this.enqueue(() => this.writeEntries(entries, deviceState));
  }

  /** Queues stored `records` again, and rewrites none that is still queued. */
  requeue(records: readonly StoredRecord[]): Promise<void> {
    return this.enqueue(async () => {
      const entries = records
        .filter(({ id }) => !this.snapshot.entries.get(id)?.isQueued)
        .map((record) => ({ record, isQueued: true }));
      if (entries.length > 0) await this.writeEntries(entries, {});
    });
  }

  /** Dequeues each of `records` that has not been edited since it was listed. */
  acknowledge(
    records: readonly StoredRecord[],
    deviceState: DeviceState = {},
  ): Promise<void> {
    return this.enqueue(() => {
      const entries = records
        .filter((record) => this.getRecord(record.id) === record)
        .map((record) => ({ record, isQueued: false }));
      return this.writeEntries(entries, deviceState);
    });
  }

  /** Erases every record, the queue and the device state. */
  clear(): Promise<void> {
    return this.enqueue(async () => {
      await removeDamagedCopies(this.store);
      await this.writeCommit(++this.snapshot.sequence, {
        shardKeys: [],
        deviceState: {},
      });
      this.snapshot = createEmptySnapshot(this.snapshot.head);
      await this.collectGarbage();
    });
  }

  private async writeEntries(
    entries: Entry[],
    deviceState: DeviceState,
  ): Promise<void> {
    if (entries.length > MAX_ENTRIES_PER_VALUE)
      return this.writeCheckpoint(entries, deviceState);

    const commit = { parent: this.snapshot.head, entries, deviceState };
    await this.writeCommit(++this.snapshot.sequence, commit);
    this.snapshot.journal.push(commit);
    updateSnapshot(this.snapshot, entries, deviceState);

    // Not awaited: the action is durable, and the next write retries a failure.
    this.enqueue(() => this.compactLongJournal()).catch(noop);
  }

  private async compactLongJournal(): Promise<void> {
    if (this.snapshot.journal.length >= MAX_JOURNAL_LENGTH)
      await this.writeCheckpoint([], {});
  }

  /** Stages the journal and `entries` in new shards, then commits them with one write. */
  private async writeCheckpoint(
    entries: Entry[],
    deviceState: DeviceState,
  ): Promise<void> {
    const { snapshot } = this;
    const changes = new Map(
      [...snapshot.journal.flatMap((commit) => commit.entries), ...entries].map(
        (entry) => [entry.record.id, entry],
      ),
    );
    const sequence = ++snapshot.sequence;
    const shards = planShards(
      snapshot.shards,
      new Set(changes.keys()),
      sequence,
    );
    for (const { key, ids } of difference(shards, snapshot.shards)) {
      const shardEntries = ids.map(
        (id) => changes.get(id) ?? snapshot.entries.get(id),
      );
      await this.writeValue(key, JSON.stringify(shardEntries));
    }
    await this.writeCommit(sequence, {
      shardKeys: shards.map(({ key }) => key),
      deviceState: { ...snapshot.deviceState, ...deviceState },
    });

    snapshot.shards = shards;
    snapshot.journal = [];
    updateSnapshot(snapshot, entries, deviceState);
    await this.collectGarbage();
  }

  /** Never rejects: the checkpoint is committed, and the next launch tries again. */
  private collectGarbage(): Promise<void> {
    return removeObsoleteKeys(this.store, this.snapshot).catch(noop);
  }

  private async writeCommit(sequence: number, commit: Commit): Promise<void> {
    await this.writeValue(
      `${COMMIT_PREFIX}${sequence}`,
      serializeCommit(commit),
    );
    this.snapshot.head = sequence;
  }

  private async writeValue(key: string, value: string): Promise<void> {
    try {
      await this.store.set(key, value);
    } catch (error) {
      // On full storage, the shards staged so far would take the space of later saves.
      await removeUncommittedKeys(this.store, this.snapshot).catch(noop);
      throw error;
    }
  }
}
