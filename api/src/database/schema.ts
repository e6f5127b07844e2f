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

const defineIntegerColumn = (name: string) =>
  bigint(name, { mode: 'number' }).notNull();

const defineCreatedAtColumn = () =>
  timestamp('created_at', { withTimezone: true }).notNull().defaultNow();

const defineAccountIdColumn = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  proofHash: bytea('proof_hash').notNull().unique(),
  lastRecordPosition: defineIntegerColumn('last_record_position').default(0),
  lastInvoicePosition: defineIntegerColumn('last_invoice_position').default(0),
  storedBytes: defineIntegerColumn('stored_bytes').default(0),
});

export type Account = typeof accounts.$inferSelect;

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: defineAccountIdColumn(),
    tokenHash: bytea('token_hash').notNull().unique(),
    label: text(),
    checkpoint: defineIntegerColumn('checkpoint').default(0),
    createdAt: defineCreatedAtColumn(),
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
    accountId: defineAccountIdColumn(),
    id: text().notNull(),
    position: defineIntegerColumn('position'),
    /** Milliseconds since the Unix epoch, by the editing device's clock. */
    updatedAt: defineIntegerColumn('updated_at'),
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
    accountId: defineAccountIdColumn(),
    keyHash: bytea('key_hash').notNull().unique(),
    label: text(),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [index().on(table.accountId)],
);

export const invoices = pgTable(
  'invoices',
  {
    accountId: defineAccountIdColumn(),
    externalInvoiceId: text('external_invoice_id').notNull(),
    position: defineIntegerColumn('position'),
    amount: text().notNull(),
    paidOn: date('paid_on').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.externalInvoiceId] }),
  ],
);
