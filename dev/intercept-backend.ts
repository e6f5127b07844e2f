import type { BackendClient } from '@ebbwise/mobile/src/sync-ports';
import { mapValues } from 'es-toolkit/object';

/** Decides whether, when and how often a request is sent, and what its caller gets. */
export type Interceptor = (
  sendRequest: () => Promise<unknown>,
  operation: keyof BackendClient,
) => Promise<unknown>;

export function interceptBackend(
  backend: BackendClient,
  interceptor: Interceptor,
) {
  return mapValues(
    backend,
    (method, operation) =>
      (...parameters: unknown[]) =>
        interceptor(
          () => Reflect.apply(method, backend, parameters) as Promise<unknown>,
          operation,
        ),
  ) as BackendClient;
}
