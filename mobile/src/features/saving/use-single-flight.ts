import { useRef } from 'react';

/**
 * Wraps `task` so that a call resolves to false at once while an earlier one is
 * running. State would not do, because two taps can precede the next render.
 */
export function useSingleFlight<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
) {
  const isRunning = useRef(false);
  return async (...args: Args): Promise<Result | false> => {
    if (isRunning.current) return false;
    isRunning.current = true;
    return task(...args).finally(() => {
      isRunning.current = false;
    });
  };
}
