import { useState } from 'react';

/** Returns false until `condition` is first true, and true from then on. */
export function useLatch(condition: boolean): boolean {
  const [isLatched, setIsLatched] = useState(condition);
  if (condition && !isLatched) setIsLatched(true);
  return isLatched;
}
