import type { DeviceToken, Enrollment } from '@ebbwise/contracts';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { hashSecret } from '../auth/secrets';
import { DatabaseService } from '../database/database.service';
import { accounts, devices, retiredTokens } from '../database/schema';
import { DevicesService } from '../devices/devices.service';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly devices: DevicesService,
  ) {}

  async createAccount(enrollment: Enrollment): Promise<DeviceToken> {
    await this.database.executor
      .insert(accounts)
      .values({ proofHash: hashSecret(enrollment.proof) })
      .onConflictDoNothing();
    return this.devices.enrollDevice(enrollment);
  }

  eraseAccount(accountId: string): Promise<void> {
    return this.database.withAccountLock(accountId, async (transaction) => {
      const tokens = transaction
        .select({
          tokenHash: devices.tokenHash,
          reason: sql`'account_erased'`.as('reason'),
        })
        .from(devices)
        .where(eq(devices.accountId, accountId));
      await transaction.insert(retiredTokens).select(tokens);
      // Cascades to the account's devices, records, keys and invoices.
      await transaction.delete(accounts).where(eq(accounts.id, accountId));
    });
  }
}
