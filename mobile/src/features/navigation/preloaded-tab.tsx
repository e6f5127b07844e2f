import { useIsFocused } from 'expo-router';
import {
  type PropsWithChildren,
  startTransition,
  useEffect,
  useState,
} from 'react';

/**
 * Mounts a tab when it is focused, or else in the background after `delayMs`,
 * so that its first opening is as quick as a later one.
 */
export function PreloadedTab({
  delayMs,
  children,
}: PropsWithChildren<{ delayMs: number }>) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    // A transition renders in slices, and yields to the user's input.
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [delayMs]);

  return isMounted ? children : null;
}
