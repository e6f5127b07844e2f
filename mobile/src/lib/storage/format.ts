import type { StoredRecord } from '@ebbwise/core';

const FORMAT_VERSION = 1;

/** Keeps each value far below the 2 MB that Android can read back. */
export const MAX_ENTRIES_PER_VALUE = 500;

export const COMMIT_PREFIX = 'ledger:commit:';
export const SHARD_PREFIX = 'ledger:shard:';
export const DAMAGED_PREFIX = 'damaged:';

export interface Entry {
  record: StoredRecord;
  /** True until the server has this version of the record. */
  isQueued: boolean;
}

/** Small JSON values that belong to this device and are never synced. */
export type DeviceState = Readonly<Record<string, unknown>>;

/** One action, applied on top of the commit with sequence number `parent`. */
export interface JournalCommit {
  parent: number;
  entries: Entry[];
  deviceState: DeviceState;
}

/** The complete state. It makes all earlier commits obsolete. */
export interface Checkpoint {
  shardKeys: string[];
  deviceState: DeviceState;
}

export type Commit = JournalCommit | Checkpoint;

export class StorageFormatError extends Error {
  readonly reason: 'damaged' | 'newerVersion';

  constructor(reason: StorageFormatError['reason'], key: string) {
    super(`Cannot read storage key "${key}": ${reason}`);
    this.reason = reason;
  }
}

export function serializeCommit(commit: Commit): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...commit });
}

function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
}

/** Returns null for a missing or partly written value. */
export function parseCommit(
  key: string,
  text: string | null | undefined,
): Commit | null {
  const commit = parseJson(text) as
    (Commit & { formatVersion?: number }) | null;
  if (!commit?.formatVersion) return null;
  if (commit.formatVersion > FORMAT_VERSION)
    throw new StorageFormatError('newerVersion', key);
  return commit;
}

/** Returns null for a missing or damaged value. */
export function parseShard(text: string | null | undefined): Entry[] | null {
  const entries = parseJson(text);
  return Array.isArray(entries) ? (entries as Entry[]) : null;
}
