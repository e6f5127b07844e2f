import { useCallback, useEffect, useState, useTransition } from 'react';

import type { Services } from '../../ports';
import { type AppStore, openStore, recoverStorage } from '../../store';

export interface LoadFailure {
  error: unknown;
  /** True if an earlier attempt failed too. */
  isRepeated: boolean;
}

type LoadResult = { store: AppStore } | LoadFailure;

const attempts = new WeakMap<Services, Promise<AppStore>>();

/**
 * Runs `open` unless an earlier attempt is running or has succeeded. After a
 * second tap, or a remount by Android, two writers would corrupt the storage.
 */
function openOnce(services: Services, open: typeof openStore) {
  const attempt =
    attempts.get(services) ??
    open(services).catch((error: unknown) => {
      attempts.delete(services);
      throw error;
    });
  attempts.set(services, attempt);
  return attempt;
}

async function recoverStore(services: Services): Promise<AppStore> {
  await recoverStorage(services);
  return openStore(services);
}

/** `result` is null until the first attempt to open the store has settled. */
export function useStoreLoader(services: Services) {
  const [result, setResult] = useState<LoadResult | null>(null);
  const [isRetrying, startRetry] = useTransition();
  const load = useCallback(
    (open: typeof openStore) =>
      openOnce(services, open).then(
        (store) => setResult({ store }),
        (error: unknown) =>
          setResult((previous) => ({ error, isRepeated: previous !== null })),
      ),
    [services],
  );

  useEffect(() => void load(openStore), [load]);
  return {
    result,
    isRetrying,
    retry: () => startRetry(() => load(openStore)),
    recover: () => startRetry(() => load(recoverStore)),
  };
}
