import type { KeyValueStore } from '../../ports';
import {
  COMMIT_PREFIX,
  DAMAGED_PREFIX,
  type DeviceState,
  type Entry,
  parseCommit,
  parseShard,
} from './format';
import { listLedgerKeys } from './snapshot';

interface Salvage {
  entries: Entry[];
  deviceState: DeviceState;
  /** The highest sequence number in use. */
  sequence: number;
}

const getSequence = (key: string) => Number(key.split(':').at(-1));

function parseValue(key: string, text: string): Partial<Salvage> | null {
  if (key.startsWith(COMMIT_PREFIX)) return parseCommit(key, text);
  const entries = parseShard(text);
  return entries && { entries };
}

/** Collects every readable value, oldest first, and copies each damaged one to a key of its own. */
export async function salvageValues(store: KeyValueStore): Promise<Salvage> {
  const keys = (await listLedgerKeys(store)).sort(
    (a, b) => getSequence(a) - getSequence(b),
  );
  const texts = await store.getMany(keys);

  const salvage: Salvage = { entries: [], deviceState: {}, sequence: 0 };
  for (const [index, key] of keys.entries()) {
    const text = texts[index] ?? '';
    const value = parseValue(key, text);
    if (!value) await store.set(`${DAMAGED_PREFIX}${key}`, text);
    salvage.entries.push(...(value?.entries ?? []));
    salvage.deviceState = { ...salvage.deviceState, ...value?.deviceState };
    salvage.sequence = getSequence(key);
  }
  return salvage;
}
