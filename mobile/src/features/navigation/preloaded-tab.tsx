import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  startTransition,
  use,
  useEffect,
  useState,
} from 'react';

import { useLatch } from '../../components';

const PRELOAD_INTERVAL_MS = 50;

const PreloadedTabNamesContext = createContext<readonly string[]>([]);

/** Preloads `tabNames` in order, each once the previous one has mounted. */
export function TabPreloader({
  tabNames,
  children,
}: PropsWithChildren<{ tabNames: readonly string[] }>) {
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    if (preloadedCount === tabNames.length) return;
    // A transition renders in slices, and yields to the user's input.
    const timer = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [preloadedCount, tabNames]);

  return (
    <PreloadedTabNamesContext value={tabNames.slice(0, preloadedCount)}>
      {children}
    </PreloadedTabNamesContext>
  );
}

/** Mounts a tab once it is focused or preloaded, and keeps it mounted. */
export function PreloadedTab({
  name,
  children,
}: PropsWithChildren<{ name: string }>) {
  const isPreloaded = use(PreloadedTabNamesContext).includes(name);
  const isMounted = useLatch(useIsFocused() || isPreloaded);
  return isMounted ? children : null;
}
