import type { Store } from '@reduxjs/toolkit';

/** A view of `store` whose state stands still between `pause` and `resume`. Dispatch always works. */
export function createPausableStore<State>(store: Store<State>) {
  const listeners = new Set<() => void>();
  let pausedState: State | null = null;

  return {
    ...store,
    getState: () => pausedState ?? store.getState(),
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      const unsubscribe = store.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    pause: () => {
      pausedState = store.getState();
    },
    resume: () => {
      pausedState = null;
      for (const listener of listeners) listener();
    },
  };
}
