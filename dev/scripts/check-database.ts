import { findDatabaseUrl } from '../server/local-database';

findDatabaseUrl().catch((error: unknown) => {
  console.error((error as Error).message);
  process.exitCode = 1;
});
