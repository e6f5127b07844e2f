import { type ExecutionContext, Module, SetMetadata } from '@nestjs/common';
import { APP_GUARD, Reflector } from '@nestjs/core';
import {
  ThrottlerGuard,
  ThrottlerModule,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';

import { CONFIG, type Config } from '../config/config';

const WINDOW_MS = 60_000;
const IS_ENROLLMENT = Symbol('isEnrollment');

/** Counts a route against ENROLLMENTS_PER_MINUTE instead of REQUESTS_PER_MINUTE. */
export const EnrollmentRateLimit = () => SetMetadata(IS_ENROLLMENT, true);

function createThrottlerOptions(
  config: Config,
  reflector: Reflector,
): ThrottlerModuleOptions {
  const isEnrollment = (context: ExecutionContext) =>
    reflector.get<true | undefined>(IS_ENROLLMENT, context.getHandler());
  return {
    throttlers: [
      {
        ttl: WINDOW_MS,
        limit: (context) =>
          isEnrollment(context)
            ? config.ENROLLMENTS_PER_MINUTE
            : config.REQUESTS_PER_MINUTE,
      },
    ],
    generateKey: (context, address) =>
      `${isEnrollment(context) ? 'enrollment' : 'request'}:${address}`,
    errorMessage: (_context, { limit }) =>
      `Exceeded the limit of ${limit} requests a minute.`,
  };
}

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [CONFIG, Reflector],
      useFactory: createThrottlerOptions,
    }),
  ],
  providers: [{ provide: APP_GUARD, useClass: ThrottlerGuard }],
})
export class RateLimitModule {}
