import { isSubset, partition, sortBy } from 'es-toolkit/array';

import type { KeyValueStore } from '../../ports';
import {
  type Checkpoint,
  type Commit,
  DAMAGED_PREFIX,
  type DeviceState,
  type Entry,
  findLastSequence,
  getSequence,
  isCommitKey,
  MAX_ENTRIES_PER_VALUE,
  parseCommit,
  parseShard,
} from './format';
import type { Shard } from './shards';
import {
  createEmptySnapshot,
  listLedgerKeys,
  updateSnapshot,
} from './snapshot';

interface Salvage {
  /** Full shards that are up to date. Keeping them spares a second copy of the ledger. */
  shards: Shard[];
  /** The latest entry of every other record. */
  entries: Entry[];
  deviceState: DeviceState;
  /** False if `deviceState` lacks what was set before the last checkpoint. */
  hasCheckpoint: boolean;
  /** The highest sequence number in use. */
  sequence: number;
}

interface StoredValue<Content> {
  key: string;
  sequence: number;
  /** Null if the value is damaged. */
  content: Content | null;
}

/** Returns the values in sequence order, and copies each damaged one to a key of its own. */
async function readValues<Content>(
  store: KeyValueStore,
  keys: string[],
  parseValue: (text: string, key: string) => Content | null,
): Promise<StoredValue<Content>[]> {
  const texts = await store.getMany(keys);
  const values: StoredValue<Content>[] = [];
  for (const [index, key] of keys.entries()) {
    const text = texts[index] ?? '';
    const content = parseValue(text, key);
    if (!content) await store.set(`${DAMAGED_PREFIX}${key}`, text);
    values.push({ key, sequence: getSequence(key), content });
  }
  return sortBy(values, ['sequence']);
}

/** Follows `parent` links to a checkpoint. A damaged commit leads to the one before it. */
function traceHistory(commits: StoredValue<Commit>[]): StoredValue<Commit>[] {
  const history: StoredValue<Commit>[] = [];
  let commit = commits.at(-1);
  while (commit) {
    history.unshift(commit);
    if (commit.content && 'shardKeys' in commit.content) break;
    const parent = commit.content?.parent ?? commit.sequence - 1;
    commit = commits.findLast(({ sequence }) => sequence <= parent);
  }
  return history;
}

function findCheckpoint([oldest]: StoredValue<Commit>[]):
  Checkpoint | undefined {
  return oldest?.content && 'shardKeys' in oldest.content
    ? oldest.content
    : undefined;
}

/** False for a shard that an interrupted action staged, which holds only part of that action. */
function isCommitted(
  shard: StoredValue<unknown>,
  history: StoredValue<Commit>[],
  storedKeys: string[],
): boolean {
  const [oldest] = history;
  if (!oldest) return true;
  // A checkpoint stages its shards under its own sequence number.
  const hasDamagedCheckpoint = history.some(
    ({ sequence, content }) => sequence === shard.sequence && !content,
  );
  if (hasDamagedCheckpoint) return true;

  const listedKeys = findCheckpoint(history)?.shardKeys;
  if (!listedKeys) return shard.sequence < oldest.sequence;
  // A list that names a missing shard can itself be damaged.
  return isSubset(storedKeys, listedKeys)
    ? listedKeys.includes(shard.key)
    : shard.sequence <= oldest.sequence;
}

function replayValues(values: StoredValue<Commit | Entry[]>[]) {
  const snapshot = createEmptySnapshot(0);
  for (const { content } of sortBy(values, ['sequence'])) {
    if (Array.isArray(content)) updateSnapshot(snapshot, content, {});
    else if (content) {
      const entries = 'entries' in content ? content.entries : [];
      updateSnapshot(snapshot, entries, content.deviceState);
    }
  }
  return snapshot;
}

/** Collects what is readable of every action that was committed. */
export async function salvageValues(store: KeyValueStore): Promise<Salvage> {
  const keys = await listLedgerKeys(store);
  const [commitKeys, shardKeys] = partition(keys, isCommitKey);
  const history = traceHistory(
    await readValues(store, commitKeys, (text, key) => parseCommit(key, text)),
  );
  const shards = await readValues(store, shardKeys, parseShard);
  const committedShards = shards.filter((shard) =>
    isCommitted(shard, history, shardKeys),
  );

  const { entries, deviceState } = replayValues([
    ...committedShards,
    ...history,
  ]);

  const intactShards = committedShards
    .map(({ key, content }) => ({
      key,
      ids: (content ?? [])
        .filter((entry) => entries.get(entry.record.id) === entry)
        .map(({ record }) => record.id),
    }))
    .filter(({ ids }) => ids.length === MAX_ENTRIES_PER_VALUE);
  for (const id of intactShards.flatMap(({ ids }) => ids)) entries.delete(id);
  return {
    shards: intactShards,
    entries: [...entries.values()],
    deviceState,
    hasCheckpoint: findCheckpoint(history) !== undefined,
    sequence: findLastSequence(keys),
  };
}
