import { buildApi } from '../../dev/server/api-process';
import { findDatabaseUrl } from '../../dev/server/local-database';

/** Global setup for the Jest suites that run the API. */
export default async function prepareApi() {
  process.env.DATABASE_URL = await findDatabaseUrl();
  buildApi();
}
