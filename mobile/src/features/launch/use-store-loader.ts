import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../../ports';
import { type AppStore, openStore, recoverStorage } from '../../store';

type LoadResult = { store: AppStore } | { error: unknown };

/** `result` is null until the first attempt to open the store has settled. */
export function useStoreLoader(services: Services) {
  const [result, setResult] = useState<LoadResult | null>(null);
  const load = useCallback(() => {
    openStore(services).then(
      (store) => setResult({ store }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  const recover = () =>
    recoverStorage(services).then(load, (error: unknown) =>
      setResult({ error }),
    );

  useEffect(load, [load]);
  return { result, retry: load, recover };
}
