import type { IncrementalTask } from '@ebbwise/core';
import { delay } from 'es-toolkit/promise';

const SLICE_DURATION_MS = 30;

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
