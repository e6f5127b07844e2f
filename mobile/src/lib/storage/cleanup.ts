import { partition } from 'es-toolkit/array';

import type { KeyValueStore } from '../../ports';
import { DAMAGED_PREFIX, getSequence, isCommitKey } from './format';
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

/** Removes what the last checkpoint has replaced. */
export function removeObsoleteKeys(
  store: KeyValueStore,
  { head, journal, shards }: Snapshot,
): Promise<void> {
  const checkpointSequence = journal[0]?.parent ?? head;
  const shardKeys = new Set(shards.map(({ key }) => key));
  return removeLedgerKeys(
    store,
    (key) => getSequence(key) < checkpointSequence && !shardKeys.has(key),
  );
}

export async function removeDamagedCopies(store: KeyValueStore): Promise<void> {
  const keys = await store.listKeys();
  await store.removeMany(keys.filter((key) => key.startsWith(DAMAGED_PREFIX)));
}
