import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  findDatabaseUrl,
  replaceDatabaseName,
  runQuery,
  runServerQuery,
} from '../../dev/server/local-database';

/** Creates an empty database under a random name, so that no test touches development data. */
export async function createScratchDatabase() {
  const name = `ebbwise_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(await findDatabaseUrl(), name);
  await createDatabaseIfMissing(url);

  return {
    url,
    runQuery: (text: string) => runQuery(url, text),
    createDump: () =>
      execFileSync('pg_dump', ['--clean', '--dbname', url], {
        encoding: 'utf8',
        maxBuffer: Infinity,
      }),
    restoreDump: (dump: string) =>
      execFileSync('psql', ['--no-psqlrc', '--dbname', url], { input: dump }),
    drop: async () => {
      // WITH (FORCE) fails while autovacuum is connected, unless the role is a superuser.
      await runServerQuery(
        url,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      await runServerQuery(url, `DROP DATABASE ${name}`);
    },
  };
}
