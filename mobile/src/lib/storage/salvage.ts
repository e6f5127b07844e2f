import { partition, sortBy } from 'es-toolkit/array';

import type { KeyValueStore } from '../../ports';
import {
  type Commit,
  DAMAGED_PREFIX,
  type DeviceState,
  type Entry,
  findLastSequence,
  getSequence,
  isCommitKey,
  parseCommit,
  parseShard,
} from './format';
import { listLedgerKeys } from './snapshot';

interface Salvage {
  /** Oldest first, so that a later entry replaces an earlier one. */
  entries: Entry[];
  deviceState: DeviceState;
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

/** False for a shard that an interrupted action staged, which holds only part of that action. */
function isCommitted(
  shard: StoredValue<unknown>,
  history: StoredValue<Commit>[],
): boolean {
  const [oldest] = history;
  if (!oldest) return true;
  // A shard has the sequence number of the checkpoint that committed it.
  const hasDamagedCheckpoint = history.some(
    ({ sequence, content }) => sequence === shard.sequence && !content,
  );
  if (hasDamagedCheckpoint) return true;
  return oldest.content && 'shardKeys' in oldest.content
    ? oldest.content.shardKeys.includes(shard.key)
    : shard.sequence < oldest.sequence;
}

/** Collects what is readable of every action that was committed. */
export async function salvageValues(store: KeyValueStore): Promise<Salvage> {
  const keys = await listLedgerKeys(store);
  const [commitKeys, shardKeys] = partition(keys, isCommitKey);
  const history = traceHistory(
    await readValues(store, commitKeys, (text, key) => parseCommit(key, text)),
  );
  const shards = await readValues(store, shardKeys, parseShard);
  const committedShards = shards.filter((shard) => isCommitted(shard, history));

  const entries: Entry[] = [];
  let deviceState: DeviceState = {};
  for (const { content } of sortBy(
    [...committedShards, ...history],
    ['sequence'],
  )) {
    if (Array.isArray(content)) entries.push(...content);
    else if (content) {
      if ('entries' in content) entries.push(...content.entries);
      deviceState = { ...deviceState, ...content.deviceState };
    }
  }
  return { entries, deviceState, sequence: findLastSequence(keys) };
}
