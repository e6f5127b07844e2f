import type { ImportDecisions, ImportReview } from '@ebbwise/core';
import type { ReactNode } from 'react';

export interface DecisionProps {
  decisions: ImportDecisions;
  onDecide: (changes: Partial<ImportDecisions>) => void;
}

export interface ReviewListProps extends DecisionProps {
  review: ImportReview;
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
}

/** Returns a copy of `ids` with or without `id`. */
export function setMembership(
  ids: ReadonlySet<string>,
  id: string,
  isMember: boolean,
): Set<string> {
  const updated = new Set(ids);
  if (isMember) updated.add(id);
  else updated.delete(id);
  return updated;
}
