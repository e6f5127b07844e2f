import { Logger } from '@nestjs/common';
import { Pool } from 'pg';

import { describeError } from '../http/describe-error';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30_000;

const logger = new Logger('Database');

export function createPool(databaseUrl: string, maxConnections: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the row locks of an instance that vanished in mid-transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. Each client emits its own,
  // and the pool repeats those of idle clients.
  const logConnectionError = (error: Error) =>
    logger.warn({ event: 'connection_lost', ...describeError(error) });
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', () => undefined);
  return pool;
}
