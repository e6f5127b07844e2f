import { eq, exists, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.service';
import { accounts, devices, invoices } from '../database/schema';

/** Finds a device by `tokenHash`, with enough of its account to answer a poll that finds nothing new. */
export function prepareDeviceQuery(executor: Executor) {
  const accountInvoices = executor
    .select()
    .from(invoices)
    .where(eq(invoices.accountId, accounts.id));
  return executor
    .select({
      id: devices.id,
      accountId: devices.accountId,
      checkpoint: devices.checkpoint,
      lastSeenAt: devices.lastSeenAt,
      lastRecordPosition: accounts.lastRecordPosition,
      hasInvoices: exists(accountInvoices).mapWith(Boolean),
    })
    .from(devices)
    .innerJoin(accounts, eq(accounts.id, devices.accountId))
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_device');
}

export type DeviceQuery = ReturnType<typeof prepareDeviceQuery>;

/** The principal that DeviceGuard authenticates. */
export type DevicePrincipal = Awaited<
  ReturnType<DeviceQuery['execute']>
>[number];
