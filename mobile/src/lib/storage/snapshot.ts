import type { KeyValueStore } from '../../ports';
import {
  type Checkpoint,
  type Commit,
  COMMIT_PREFIX,
  type DeviceState,
  type Entry,
  type JournalCommit,
  parseCommit,
  parseShard,
  serializeCommit,
  SHARD_PREFIX,
  StorageFormatError,
} from './format';
import type { Shard } from './shards';

export interface Snapshot {
  entries: Map<string, Entry>;
  deviceState: DeviceState;
  shards: readonly Shard[];
  /** The commits since the last checkpoint, oldest first. */
  journal: JournalCommit[];
  /** The sequence number of the last complete commit. */
  head: number;
}

export function createEmptySnapshot(head: number): Snapshot {
  return { entries: new Map(), deviceState: {}, shards: [], journal: [], head };
}

const INITIAL_COMMIT_KEY = `${COMMIT_PREFIX}0`;

export async function listLedgerKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.listKeys()).filter(
    (key) => key.startsWith(COMMIT_PREFIX) || key.startsWith(SHARD_PREFIX),
  );
}

/** Returns the complete commits by sequence number. Initializes an empty store. */
async function readCommits(store: KeyValueStore): Promise<Map<number, Commit>> {
  const keys = await listLedgerKeys(store);
  const commitKeys = keys.filter((key) => key.startsWith(COMMIT_PREFIX));
  const values = await store.getMany(commitKeys);

  const commits = new Map<number, Commit>();
  for (const [index, key] of commitKeys.entries()) {
    const commit = parseCommit(key, values[index]);
    if (commit) commits.set(Number(key.slice(COMMIT_PREFIX.length)), commit);
  }

  if (commits.size === 0 && keys.every((key) => key === INITIAL_COMMIT_KEY)) {
    const checkpoint: Checkpoint = { shardKeys: [], deviceState: {} };
    await store.set(INITIAL_COMMIT_KEY, serializeCommit(checkpoint));
    commits.set(0, checkpoint);
  }
  return commits;
}

/** Follows `parent` links from `head`, which skips commits whose write failed. */
function traceToCheckpoint(commits: Map<number, Commit>, head: number) {
  const journal: JournalCommit[] = [];
  let sequence = head;
  let commit = commits.get(sequence);
  while (commit && 'parent' in commit) {
    journal.unshift(commit);
    sequence = commit.parent;
    commit = commits.get(sequence);
  }
  if (!commit)
    throw new StorageFormatError('damaged', `${COMMIT_PREFIX}${sequence}`);
  return { checkpoint: commit, journal };
}

/** Rejects rather than return part of a ledger. */
export async function readSnapshot(store: KeyValueStore): Promise<Snapshot> {
  const commits = await readCommits(store);
  const head = Math.max(0, ...commits.keys());
  const { checkpoint, journal } = traceToCheckpoint(commits, head);
  const shardValues = await store.getMany(checkpoint.shardKeys);

  const entries = new Map<string, Entry>();
  const shards = checkpoint.shardKeys.map((key, index) => {
    const shardEntries = parseShard(shardValues[index]);
    if (!shardEntries) throw new StorageFormatError('damaged', key);
    for (const entry of shardEntries) entries.set(entry.record.id, entry);
    return { key, ids: shardEntries.map(({ record }) => record.id) };
  });

  const snapshot = {
    entries,
    deviceState: checkpoint.deviceState,
    shards,
    journal,
    head,
  };
  for (const commit of journal)
    updateSnapshot(snapshot, commit.entries, commit.deviceState);
  return snapshot;
}

export function updateSnapshot(
  snapshot: Snapshot,
  entries: readonly Entry[],
  deviceState: DeviceState,
): void {
  for (const entry of entries) snapshot.entries.set(entry.record.id, entry);
  snapshot.deviceState = { ...snapshot.deviceState, ...deviceState };
}
