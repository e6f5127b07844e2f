import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { SyncEngine } from '../../lib/sync';
import { useSyncEngine } from '../../store';

type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; data: Data };

export type SyncQuery<Data> = QueryState<Data> & { reload: () => void };

/** Loads account data that the store does not hold. `load` must be stable. */
export function useSyncQuery<Data>(
  load: (engine: SyncEngine) => Promise<Data>,
): SyncQuery<Data> {
  const engine = useSyncEngine();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  const fetchData = useCallback(() => {
    load(engine).then(
      (data) => setState({ status: 'loaded', data }),
      () => setState({ status: 'failed' }),
    );
  }, [engine, load]);
  useFocusEffect(fetchData);

  const reload = () => {
    setState({ status: 'loading' });
    fetchData();
  };
  return { ...state, reload };
}
