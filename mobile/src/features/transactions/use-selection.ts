import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useMemo, useState } from 'react';

import { interceptAndroidBack } from '../../components';

interface Selection {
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
  const isSelecting = selectedIds !== null;

  // Android's back key ends the selection before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      return interceptAndroidBack(() => setSelectedIds(null));
    }, [isSelecting]),
  );

  return useMemo(() => {
    const toggleId = (id: string) => {
      const updatedIds = new Set(selectedIds);
      if (!updatedIds.delete(id)) updatedIds.add(id);
      setSelectedIds(updatedIds);
    };
    return { selectedIds, setSelectedIds, toggleId };
  }, [selectedIds]);
}
