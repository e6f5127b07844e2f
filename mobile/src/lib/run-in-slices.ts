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

/** Measures how long the current slice has run. */
function startSliceTimer(signal?: AbortSignal) {
  let sliceStart = performance.now();
  return {
    isExpired: () => performance.now() - sliceStart >= SLICE_DURATION_MS,
    waitForNextSlice: async () => {
      await delay(0, { signal });
      sliceStart = performance.now();
    },
  };
}

/** Runs `task`, returning to the event loop between slices so that the screen stays responsive. */
export async function runInSlices<Result>(
  task: IncrementalTask<Result>,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
  const timer = startSliceTimer(signal);
  let step = task.next();
  while (!step.done) {
    if (timer.isExpired()) {
      onProgress?.(step.value);
      await timer.waitForNextSlice();
    }
    step = task.next();
  }
  // The caller's next work would otherwise extend a full slice.
  if (timer.isExpired()) await timer.waitForNextSlice();
  return step.value;
}

/** Maps `items` a chunk at a time. Awaiting alone need not return to the event loop. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const timer = startSliceTimer();
  for (const itemChunk of chunk(items, ITEMS_PER_CHUNK)) {
    if (timer.isExpired()) await timer.waitForNextSlice();
    results.push(...(await Promise.all(itemChunk.map(mapItem))));
  }
  return results;
}
