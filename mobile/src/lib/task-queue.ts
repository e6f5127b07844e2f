import { Mutex } from 'es-toolkit/promise';

export type TaskQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
