import type { IncrementalTask } from '@ebbwise/core';
import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

const SLICE_DURATION_MS = 20;
const ITEMS_PER_CHUNK = 100;

interface SliceOptions {
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the result with an AbortError. */
  signal?: AbortSignal;
}

/** Runs `task`, returning to the event loop between slices so that the screen stays responsive. */
export async function runInSlices<Result>(
  task: IncrementalTask<Result>,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
  let sliceStart = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStart >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await delay(0, { signal });
      sliceStart = performance.now();
    }
    step = task.next();
  }
  return step.value;
}

/** Maps `items` a chunk at a time. Awaiting alone need not return to the event loop. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const itemChunk of chunk(items, ITEMS_PER_CHUNK)) {
    if (performance.now() - sliceStart >= SLICE_DURATION_MS) {
      await delay(0);
      sliceStart = performance.now();
    }
    results.push(...(await Promise.all(itemChunk.map(mapItem))));
  }
  return results;
}
