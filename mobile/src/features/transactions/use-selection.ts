import { createContext, useMemo, useState } from 'react';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (ids: ReadonlySet<string> | null) => void;
  /** Enters selection mode if necessary. */
  toggleId: (id: string) => void;
}

/** Null in a list whose rows cannot be selected. */
export const SelectionContext = createContext<Selection | null>(null);

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] =
    useState<Selection['selectedIds']>(null);
  return useMemo(() => {
    const toggleId = (id: string) => {
      const updatedIds = new Set(selectedIds);
      if (!updatedIds.delete(id)) updatedIds.add(id);
      setSelectedIds(updatedIds);
    };
    return { selectedIds, setSelectedIds, toggleId };
  }, [selectedIds]);
}
