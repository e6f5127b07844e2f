import { spawnApi } from '../../dev/server/api-process';

/** Starts the built API on a free loopback port, with rate limits that no test reaches. */
export function startApi(
  databaseUrl: string,
  environment: Record<string, string> = {},
) {
  return spawnApi({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    REQUESTS_PER_MINUTE: '100000',
    ENROLLMENTS_PER_MINUTE: '100000',
    ...environment,
  });
}
