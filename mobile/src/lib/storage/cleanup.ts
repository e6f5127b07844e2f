import { partition } from 'es-toolkit/array';

import type { KeyValueStore } from '../../ports';
import {
  COMMIT_PREFIX,
  DAMAGED_PREFIX,
  getSequence,
  isCommitKey,
} from './format';
import { listLedgerKeys, type Snapshot } from './snapshot';

async function removeLedgerKeys(
  store: KeyValueStore,
  predicate: (key: string) => boolean,
): Promise<void> {
  const keys = (await listLedgerKeys(store)).filter(predicate);
  const [commitKeys, shardKeys] = partition(keys, isCommitKey);
  // In this order, so that an interruption leaves no checkpoint without its shards.
  await store.removeMany(commitKeys);
  await store.removeMany(shardKeys);
}

/** Removes what a failed action has written, including a value whose write rejected but landed. */
export function removeUncommittedKeys(
  store: KeyValueStore,
  { head }: Snapshot,
): Promise<void> {
  return removeLedgerKeys(store, (key) => getSequence(key) > head);
}

/** Valid only while `head` is a checkpoint. */
export function removeObsoleteKeys(
  store: KeyValueStore,
  { head, shards }: Snapshot,
): Promise<void> {
  const liveKeys = new Set([
    `${COMMIT_PREFIX}${head}`,
    ...shards.map(({ key }) => key),
  ]);
  return removeLedgerKeys(store, (key) => !liveKeys.has(key));
}

export async function removeDamagedCopies(store: KeyValueStore): Promise<void> {
  const keys = await store.listKeys();
  await store.removeMany(keys.filter((key) => key.startsWith(DAMAGED_PREFIX)));
}
