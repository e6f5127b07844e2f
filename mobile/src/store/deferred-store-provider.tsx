import {
  type PropsWithChildren,
  useDeferredValue,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Provider, useStore } from 'react-redux';

import { createPausableStore } from './pausable-store';

/** Withholds each state change from its children until the rest of the screen has shown it. */
export function DeferredStoreProvider({ children }: PropsWithChildren) {
  const parentStore = useStore();
  const [store] = useState(() => createPausableStore(parentStore));
  const state = useSyncExternalStore(
    (listener) => parentStore.subscribe(listener),
    () => parentStore.getState(),
  );
  const deferredState = useDeferredValue(state);

  useLayoutEffect(() => {
    store.resume();
    store.pause();
  }, [deferredState, store]);

  return <Provider store={store}>{children}</Provider>;
}
