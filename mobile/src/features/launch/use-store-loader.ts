import { memoize } from 'es-toolkit/function';
import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../../ports';
import { type AppStore, openStore, recoverStorage } from '../../store';

export interface LoadFailure {
  error: unknown;
  /** True if an earlier attempt failed too. */
  isRepeated: boolean;
}

type LoadResult = { store: AppStore } | LoadFailure;

/**
 * Android can remount the app while its JavaScript keeps running. A second store
 * would then overwrite the commits of the first, which may still be syncing.
 */
const openStoreOnce = memoize(openStore);

/** `result` is null until the first attempt to open the store has settled. */
export function useStoreLoader(services: Services) {
  const [result, setResult] = useState<LoadResult | null>(null);
  const reportFailure = useCallback((error: unknown) => {
    setResult((previous) => ({ error, isRepeated: previous !== null }));
  }, []);
  const load = useCallback(() => {
    openStoreOnce(services).then(
      (store) => setResult({ store }),
      (error: unknown) => {
        openStoreOnce.cache.delete(services);
        reportFailure(error);
      },
    );
  }, [services, reportFailure]);

  const recover = () => recoverStorage(services).then(load, reportFailure);

  useEffect(load, [load]);
  return { result, retry: load, recover };
}
