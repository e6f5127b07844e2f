import type { IncrementalTask } from '@ebbwise/core';
import { useEffect, useState } from 'react';

import { runInSlices } from '../../lib/run-in-slices';

type TaskFactory<Result> = () => IncrementalTask<Result>;

interface TaskState<Result> {
  createTask?: TaskFactory<Result>;
  progress: number;
  result?: Result;
  error?: Error;
}

/** Runs a task in slices, and again whenever `createTask` changes. A failure reaches the error boundary. */
export function useTask<Result>(
  createTask: TaskFactory<Result>,
): Pick<TaskState<Result>, 'progress' | 'result'> {
  const [state, setState] = useState<TaskState<Result>>({ progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (update: TaskState<Result>) => {
      if (!signal.aborted) setState({ createTask, ...update });
    };
    runInSlices(createTask(), {
      signal,
      onProgress: (progress) => updateState({ progress }),
    }).then(
      (result) => updateState({ progress: 1, result }),
      (error: unknown) => updateState({ progress: 0, error: error as Error }),
    );
    return () => controller.abort();
  }, [createTask]);

  if (state.error) throw state.error;
  return state.createTask === createTask ? state : { progress: 0 };
}
