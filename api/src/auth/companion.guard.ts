import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { companionKeys } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { AuthenticatedRequest } from './principal';
import { hashBearerToken } from './secrets';

@Injectable()
export class CompanionGuard implements CanActivate {
  constructor(private readonly database: DatabaseService) {}

  async canActivate(context: ExecutionContext) {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const [companionKey] = await this.database.executor
      .select()
      .from(companionKeys)
      .where(eq(companionKeys.keyHash, hashBearerToken(request)));
    if (!companionKey) {
      throw new ApiError(
        'unauthorized',
        'The companion key is unknown or revoked.',
      );
    }
    request.principal = companionKey;
    return true;
  }
}
