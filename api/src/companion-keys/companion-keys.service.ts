import { randomUUID } from 'node:crypto';

import type { CompanionKeyList, IssuedCompanionKey } from '@ebbwise/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { generateSecret, hashSecret } from '../auth/secrets';
import { CONFIG, type Config } from '../config/config';
import { DatabaseService } from '../database/database.service';
import { companionKeys } from '../database/schema';
import { ApiError } from '../http/api-error';

@Injectable()
export class CompanionKeysService {
  constructor(
    private readonly database: DatabaseService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  createKey(accountId: string, label?: string): Promise<IssuedCompanionKey> {
    return this.database.withAccountLock(accountId, async (transaction) => {
      const keyCount = await transaction.$count(
        companionKeys,
        eq(companionKeys.accountId, accountId),
      );
      if (keyCount >= this.config.MAX_COMPANION_KEYS) {
        throw new ApiError(
          'limit_reached',
          `An account can have at most ${this.config.MAX_COMPANION_KEYS} companion keys.`,
        );
      }
      const id = randomUUID();
      const key = generateSecret();
      await transaction
        .insert(companionKeys)
        .values({ id, accountId, keyHash: hashSecret(key), label });
      return { id, key };
    });
  }

  async listKeys(accountId: string): Promise<CompanionKeyList> {
    const rows = await this.database.executor
      .select()
      .from(companionKeys)
      .where(eq(companionKeys.accountId, accountId))
      .orderBy(companionKeys.createdAt);
    return {
      keys: rows.map(({ id, label, createdAt }) => ({
        id,
        label,
        createdAt: createdAt.toISOString(),
      })),
    };
  }

  async revokeKey(accountId: string, id: string): Promise<void> {
    const { rowCount } = await this.database.executor
      .delete(companionKeys)
      .where(
        and(eq(companionKeys.accountId, accountId), eq(companionKeys.id, id)),
      );
    if (rowCount === 0) {
      throw new ApiError('not_found', 'No companion key has this id.');
    }
  }
}
