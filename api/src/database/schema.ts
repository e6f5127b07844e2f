import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const integerColumn = (name: string) =>
  bigint(name, { mode: 'number' }).notNull();

const createdAtColumn = () =>
  timestamp('created_at', { withTimezone: true }).notNull().defaultNow();

const accountIdColumn = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  proofHash: bytea('proof_hash').notNull().unique(),
  lastRecordPosition: integerColumn('last_record_position').default(0),
  lastInvoicePosition: integerColumn('last_invoice_position').default(0),
  storedBytes: integerColumn('stored_bytes').default(0),
});

export type Account = typeof accounts.$inferSelect;

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: accountIdColumn(),
    tokenHash: bytea('token_hash').notNull().unique(),
    label: text(),
    checkpoint: integerColumn('checkpoint').default(0),
    createdAt: createdAtColumn(),
    lastSeenAt: timestamp('last_seen_at', { withTimezone: true }),
  },
  (table) => [index().on(table.accountId)],
);

/** Tells a device why its token stopped working. Refers to no account. */
export const retiredTokens = pgTable('retired_tokens', {
  tokenHash: bytea('token_hash').primaryKey(),
  reason: text({ enum: ['device_revoked', 'account_erased'] }).notNull(),
});

export const records = pgTable(
  'records',
  {
    accountId: accountIdColumn(),
    id: text().notNull(),
    position: integerColumn('position'),
    /** Milliseconds since the Unix epoch, by the editing device's clock. */
    updatedAt: integerColumn('updated_at'),
    deleted: boolean().notNull(),
    payload: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    // Partial, so that only queries by position can use it. For an account newer
    // than its statistics, the planner would otherwise scan it for each id lookup.
    index()
      .on(table.accountId, table.position)
      .where(sql`${table.position} > 0`),
  ],
);

export const companionKeys = pgTable(
  'companion_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: accountIdColumn(),
    keyHash: bytea('key_hash').notNull().unique(),
    label: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.accountId)],
);

export const invoices = pgTable(
  'invoices',
  {
    accountId: accountIdColumn(),
    externalInvoiceId: text('external_invoice_id').notNull(),
    position: integerColumn('position'),
    amount: text().notNull(),
    paidOn: date('paid_on').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.externalInvoiceId] }),
  ],
);
