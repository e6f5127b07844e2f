import DataLoader from 'dataloader';
import { eq, exists, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.service';
import { accounts, devices, invoices } from '../database/schema';

/** Bounds the responses in one turn of the event loop, for which each step of a push waits. */
const MAX_TOKENS_PER_QUERY = 8;

/** Finds devices by `tokenHashes`, with enough of each account to answer a poll that finds nothing new. */
function prepareDeviceQuery(executor: Executor) {
  const accountInvoices = executor
    .select()
    .from(invoices)
    .where(eq(invoices.accountId, accounts.id));
  return executor
    .select({
      id: devices.id,
      accountId: devices.accountId,
      tokenHash: devices.tokenHash,
      checkpoint: devices.checkpoint,
      lastSeenAt: devices.lastSeenAt,
      lastRecordPosition: accounts.lastRecordPosition,
      hasInvoices: exists(accountInvoices).mapWith(Boolean),
    })
    .from(devices)
    .innerJoin(accounts, eq(accounts.id, devices.accountId))
    .where(sql`${devices.tokenHash} = ANY(${sql.placeholder('tokenHashes')})`)
    .prepare('find_devices');
}

/** The principal that DeviceGuard authenticates. */
export type DevicePrincipal = Awaited<
  ReturnType<ReturnType<typeof prepareDeviceQuery>['execute']>
>[number];

export type DeviceLoader = DataLoader<Buffer, DevicePrincipal | undefined>;

/** Looks up the tokens of requests that arrive together in one query. Nothing is cached. */
export function createDeviceLoader(executor: Executor): DeviceLoader {
  const query = prepareDeviceQuery(executor);
  const findDevices = async (tokenHashes: readonly Buffer[]) => {
    const rows = await query.execute({ tokenHashes });
    return tokenHashes.map((hash) =>
      rows.find(({ tokenHash }) => tokenHash.equals(hash)),
    );
  };
  return new DataLoader(findDevices, {
    batchScheduleFn: setImmediate,
    cache: false,
    maxBatchSize: MAX_TOKENS_PER_QUERY,
  });
}
