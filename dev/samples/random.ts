import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
