import { chunk } from 'es-toolkit/array';

import { MAX_ENTRIES_PER_VALUE, SHARD_PREFIX } from './format';

export interface Shard {
  key: string;
  ids: readonly string[];
}

/**
 * Lays out the shards of checkpoint `sequence`. A shard with a changed record
 * gets a new key (copy-on-write), and any other is returned as is. New records
 * go at the end, so a checkpoint usually rewrites only the last shard.
 */
export function planShards(
  shards: readonly Shard[],
  changedIds: ReadonlySet<string>,
  sequence: number,
): Shard[] {
  const storedIds = shards.flatMap(({ ids }) => ids);
  const newIds = new Set(changedIds);
  for (const id of storedIds) newIds.delete(id);

  return chunk([...storedIds, ...newIds], MAX_ENTRIES_PER_VALUE).map(
    (ids, index) => {
      const shard = shards[index];
      return shard && !ids.some((id) => changedIds.has(id))
        ? shard
        : { key: `${SHARD_PREFIX}${index}:${sequence}`, ids };
    },
  );
}
