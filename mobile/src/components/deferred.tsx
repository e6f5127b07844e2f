import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * Mounts its children in a background render, once the rest of the screen has
 * shown. Whatever follows it on the screen must be deferred too, or it would jump.
 */
export function Deferred({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
