import {
  type CanActivate,
  type ExecutionContext,
  Inject,
  Injectable,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { CONFIG, type Config } from '../config/config';
import { ApiError } from '../http/api-error';

type UnvalidatedPush = FastifyRequest<{
  Body: { records?: unknown } | null | undefined;
}>;

/** Refuses an oversized batch before validation spends time on its records. */
@Injectable()
export class BatchSizeGuard implements CanActivate {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  canActivate(context: ExecutionContext) {
    const { body } = context.switchToHttp().getRequest<UnvalidatedPush>();
    const limit = this.config.MAX_BATCH_RECORDS;
    if (Array.isArray(body?.records) && body.records.length > limit) {
      throw new ApiError(
        'request_too_large',
        `A push can hold at most ${limit} records.`,
      );
    }
    return true;
  }
}
