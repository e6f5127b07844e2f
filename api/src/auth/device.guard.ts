import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { devices, retiredTokens } from '../database/schema';
import { ApiError } from '../http/api-error';
import { createDeviceLoader, type DeviceLoader } from './device-loader';
import type { AuthenticatedRequest } from './principal';
import { hashBearerToken } from './secrets';

/** Keeps most polls read-only. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

const REFUSAL_MESSAGES = {
  unauthorized: 'The device token is unknown.',
  device_revoked: 'The device token was revoked.',
  account_erased: 'The account was erased.',
};

@Injectable()
export class DeviceGuard implements CanActivate {
  private readonly deviceLoader: DeviceLoader;

  constructor(private readonly database: DatabaseService) {
    this.deviceLoader = createDeviceLoader(database.admissionExecutor);
  }

  async canActivate(context: ExecutionContext) {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const tokenHash = hashBearerToken(request);
    const device = await this.deviceLoader.load(tokenHash);
    if (!device) throw await this.createRefusal(tokenHash);

    const lastSeenAt = device.lastSeenAt?.getTime() ?? 0;
    if (Date.now() - lastSeenAt > LAST_SEEN_RESOLUTION_MS) {
      await this.database.executor
        .update(devices)
        .set({ lastSeenAt: new Date() })
        .where(eq(devices.id, device.id));
    }
    request.principal = device;
    return true;
  }

  private async createRefusal(tokenHash: Buffer) {
    const [retiredToken] = await this.database.executor
      .select()
      .from(retiredTokens)
      .where(eq(retiredTokens.tokenHash, tokenHash));
    const code = retiredToken?.reason ?? 'unauthorized';
    return new ApiError(code, REFUSAL_MESSAGES[code]);
  }
}
