import type { DeviceList, DeviceToken, Enrollment } from '@ebbwise/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Principal } from '../auth/principal';
import { generateSecret, hashSecret } from '../auth/secrets';
import { CONFIG, type Config } from '../config/config';
import { DatabaseService, type Executor } from '../database/database.service';
import { accounts, devices, retiredTokens } from '../database/schema';
import { ApiError } from '../http/api-error';

@Injectable()
export class DevicesService {
  constructor(
    private readonly database: DatabaseService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async enrollDevice({ proof, label }: Enrollment): Promise<DeviceToken> {
    const [account] = await this.database.executor
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.proofHash, hashSecret(proof)));
    if (!account) {
      throw new ApiError('unauthorized', 'No account has this proof.');
    }

    const token = generateSecret();
    await this.database.withAccountLock(account.id, async (transaction) => {
      await this.evictIdleDevices(transaction, account.id);
      await transaction
        .insert(devices)
        .values({ accountId: account.id, tokenHash: hashSecret(token), label });
    });
    return { token };
  }

  async listDevices(caller: Principal): Promise<DeviceList> {
    const rows = await this.database.executor
      .select()
      .from(devices)
      .where(eq(devices.accountId, caller.accountId))
      .orderBy(devices.createdAt);
    return {
      devices: rows.map(({ id, label, createdAt, lastSeenAt }) => ({
        id,
        label,
        createdAt: createdAt.toISOString(),
        lastSeenAt: lastSeenAt?.toISOString() ?? null,
        isCurrent: id === caller.id,
      })),
    };
  }

  revokeDevice(accountId: string, id: string): Promise<void> {
    return this.database.withAccountLock(accountId, async (transaction) => {
      const [device] = await transaction
        .delete(devices)
        .where(and(eq(devices.accountId, accountId), eq(devices.id, id)))
        .returning();
      if (!device) throw new ApiError('not_found', 'No device has this id.');
      await transaction
        .insert(retiredTokens)
        .values({ tokenHash: device.tokenHash, reason: 'device_revoked' });
    });
  }

  /**
   * Makes room for one device under MAX_DEVICES. Refusing the new one instead
   * would lock out an owner who has lost all the others.
   */
  private async evictIdleDevices(transaction: Executor, accountId: string) {
    const excessDeviceIds = transaction
      .select({ id: devices.id })
      .from(devices)
      .where(eq(devices.accountId, accountId))
      .orderBy(desc(sql`coalesce(${devices.lastSeenAt}, ${devices.createdAt})`))
      .offset(this.config.MAX_DEVICES - 1);
    await transaction
      .delete(devices)
      .where(inArray(devices.id, excessDeviceIds));
  }
}
