import type { KeyValueStore } from '@ebbwise/mobile/src/ports';
import { sumBy } from 'es-toolkit/math';

export class MemoryStore implements KeyValueStore {
  readonly values: Map<string, string>;
  /** A write rejects if the values would exceed this many characters in all. */
  maxLength = Infinity;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  getTotalLength() {
    return sumBy([...this.values.values()], ({ length }) => length);
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async set(key: string, value: string) {
    if (this.getTotalLength() + value.length > this.maxLength)
      throw new Error('The store is full');
    this.values.set(key, value);
  }

  async removeMany(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
