import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../../ports';
import { type AppStore, openStore, recoverStorage } from '../../store';

export interface LoadFailure {
  error: unknown;
  /** True if an earlier attempt failed too. */
  isRepeated: boolean;
}

type LoadResult = { store: AppStore } | LoadFailure;

/** `result` is null until the first attempt to open the store has settled. */
export function useStoreLoader(services: Services) {
  const [result, setResult] = useState<LoadResult | null>(null);
  const reportFailure = useCallback((error: unknown) => {
    setResult((previous) => ({ error, isRepeated: previous !== null }));
  }, []);
  const load = useCallback(() => {
    openStore(services).then((store) => setResult({ store }), reportFailure);
  }, [services, reportFailure]);

  const recover = () => recoverStorage(services).then(load, reportFailure);

  useEffect(load, [load]);
  return { result, retry: load, recover };
}
