/**
 * A long computation that yields its progress, from 0 to 1, so that a caller
 * on the UI thread can render between batches.
 */
export type IncrementalTask<Result> = Generator<number, Result, undefined>;

export const BATCH_SIZE = 1000;

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps the progress of `task` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  start: number,
  end: number,
  task: IncrementalTask<Result>,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

export function* visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  batchSize = BATCH_SIZE,
): IncrementalTask<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    yield start / items.length;
    items.slice(start, start + batchSize).forEach(visitItem);
  }
}

export function* groupInBatches<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): IncrementalTask<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  yield* visitInBatches(items, (item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
