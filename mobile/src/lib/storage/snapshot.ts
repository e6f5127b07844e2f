import type { KeyValueStore } from '../../ports';
import {
  type Checkpoint,
  type Commit,
  COMMIT_PREFIX,
  type DeviceState,
  type Entry,
  findLastSequence,
  getSequence,
  isCommitKey,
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
  /** The highest sequence number in use. A write that fails still uses its number up. */
  sequence: number;
}

export function createEmptySnapshot(head: number): Snapshot {
  return {
    entries: new Map(),
    deviceState: {},
    shards: [],
    journal: [],
    head,
    sequence: head,
  };
}

const INITIAL_COMMIT_KEY = `${COMMIT_PREFIX}0`;

export async function listLedgerKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.listKeys()).filter(
    (key) => isCommitKey(key) || key.startsWith(SHARD_PREFIX),
  );
}

/** Returns the complete commits by sequence number. Initializes an empty store. */
async function readCommits(
  store: KeyValueStore,
  keys: string[],
): Promise<Map<number, Commit>> {
  const commitKeys = keys.filter(isCommitKey);
  const values = await store.getMany(commitKeys);

  const commits = new Map<number, Commit>();
  for (const [index, key] of commitKeys.entries()) {
    const commit = parseCommit(key, values[index]);
    if (commit) commits.set(getSequence(key), commit);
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
  const keys = await listLedgerKeys(store);
  const commits = await readCommits(store, keys);
  // An unreadable last commit counts: it may be a saved action that was damaged later.
  const head = findLastSequence(keys.filter(isCommitKey));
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
    sequence: findLastSequence(keys),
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
