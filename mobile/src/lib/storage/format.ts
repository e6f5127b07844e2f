import type { StoredRecord } from '@ebbwise/core';
import { z } from 'zod';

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

export function isCommitKey(key: string): boolean {
  return key.startsWith(COMMIT_PREFIX);
}

/** Returns the number at the end of a commit's or a shard's `key`. */
export function getSequence(key: string): number {
  return Number(key.split(':').at(-1));
}

export function findLastSequence(keys: readonly string[]): number {
  return Math.max(0, ...keys.map(getSequence));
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

/** Checks only what storage itself reads, because a launch runs it on every record. */
function isEntryList(value: unknown): value is Entry[] {
  return (
    Array.isArray(value) &&
    value.every(
      (entry: Partial<Entry> | null) => typeof entry?.record?.id === 'string',
    )
  );
}

const versionSchema = z.object({ formatVersion: z.number() });
const deviceStateSchema = z.record(z.string(), z.unknown());
const commitSchema: z.ZodType<Commit> = z.union([
  z.object({
    parent: z.number(),
    entries: z.custom<Entry[]>(isEntryList),
    deviceState: deviceStateSchema,
  }),
  z.object({ shardKeys: z.array(z.string()), deviceState: deviceStateSchema }),
]);

/** Returns null for a missing, damaged or partly written value. */
export function parseCommit(
  key: string,
  text: string | null | undefined,
): Commit | null {
  const value = parseJson(text);
  const version = versionSchema.safeParse(value).data?.formatVersion;
  if (!version) return null;
  if (version > FORMAT_VERSION)
    throw new StorageFormatError('newerVersion', key);
  const { data: commit } = commitSchema.safeParse(value);
  if (!commit) return null;
  // A link that does not lead backward could form a cycle.
  return 'parent' in commit && commit.parent >= getSequence(key)
    ? null
    : commit;
}

/** Returns null for a missing or damaged value. */
export function parseShard(text: string | null | undefined): Entry[] | null {
  const entries = parseJson(text);
  return isEntryList(entries) ? entries : null;
}
