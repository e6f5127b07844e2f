import { join } from 'node:path';

import {
  Inject,
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

import { CONFIG, type Config } from '../config/config';
import { ApiError } from '../http/api-error';
import { createPool } from './create-pool';
import { type Account, accounts } from './schema';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 0xebb;
const POOL_SIZE = 18;
const ADMISSION_POOL_SIZE = 2;

/** The connection pool, or one transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

@Injectable()
export class DatabaseService implements OnModuleInit, OnApplicationShutdown {
  readonly executor: Executor;
  /**
   * For the token lookup that starts a request. Under load, new requests queue
   * here, so that an admitted request never waits behind them a second time.
   */
  readonly admissionExecutor: Executor;
  private readonly pool: Pool;
  private readonly admissionPool: Pool;

  constructor(@Inject(CONFIG) { DATABASE_URL }: Config) {
    this.pool = createPool(DATABASE_URL, POOL_SIZE);
    this.admissionPool = createPool(DATABASE_URL, ADMISSION_POOL_SIZE);
    this.executor = drizzle(this.pool);
    this.admissionExecutor = drizzle(this.admissionPool);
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
    await Promise.all([this.pool.end(), this.admissionPool.end()]);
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
