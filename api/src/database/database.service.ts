import { join } from 'node:path';

import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import { CONFIG, type Config } from '../config/config';
import { ApiError } from '../http/api-error';
import { describeError } from '../http/describe-error';
import { type Account, accounts } from './schema';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 0xebb;
const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 30_000;

/** The connection pool, or one transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

@Injectable()
export class DatabaseService implements OnModuleInit, OnApplicationShutdown {
  readonly executor: Executor;
  private readonly pool: Pool;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(@Inject(CONFIG) config: Config) {
    this.pool = new Pool({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      // Releases the row locks of an instance that vanished in mid-transaction.
      idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    });
    // An unhandled 'error' event ends the process. Each client emits its own,
    // and the pool repeats those of idle clients.
    const logConnectionError = (error: Error) =>
      this.logger.warn({ event: 'connection_lost', ...describeError(error) });
    this.pool.on('connect', (client) => client.on('error', logConnectionError));
    this.pool.on('error', () => undefined);
    this.executor = drizzle(this.pool);
  }

  /** Applies migrations. The advisory lock serializes instances that start together. */
  async onModuleInit() {
    const client = await this.pool.connect();
    try {
      await client.query('SET statement_timeout = 0');
      await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
      await migrate(drizzle(client), {
        migrationsFolder: MIGRATIONS_DIRECTORY,
      });
    } finally {
      // Closes the connection, which drops its lock and its setting.
      client.release(true);
    }
  }

  async onApplicationShutdown() {
    await this.pool.end();
  }

  /** Runs `operation` in a transaction that holds the row lock of `accountId`. */
  async withAccountLock<Result>(
    accountId: string,
    operation: (transaction: Executor, account: Account) => Promise<Result>,
  ): Promise<Result> {
    // Given the pool, Drizzle would leak the connection when BEGIN fails.
    const client = await this.pool.connect();
    try {
      return await drizzle(client).transaction(async (transaction) => {
        const [account] = await transaction
          .select()
          .from(accounts)
          .where(eq(accounts.id, accountId))
          .for('update');
        if (!account) {
          throw new ApiError('account_erased', 'The account was erased.');
        }
        return operation(transaction, account);
      });
    } finally {
      client.release();
    }
  }
}
