import type { KeyValueStore } from '@ebbwise/mobile/src/ports';

export class MemoryStore implements KeyValueStore {
  readonly values: Map<string, string>;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async set(key: string, value: string) {
    this.values.set(key, value);
  }

  async removeMany(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
