import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

import { createPausableStore } from '../../store';

/** Withholds state changes while its screen is hidden, so that a save re-renders one tab instead of five. */
export function FocusedStoreProvider({ children }: PropsWithChildren) {
  const appStore = useStore();
  const [store] = useState(() => createPausableStore(appStore));
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) store.resume();
    else store.pause();
  }, [isFocused, store]);

  return <Provider store={store}>{children}</Provider>;
}
