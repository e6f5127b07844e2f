import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** The device or companion key that made a request. */
export interface Principal {
  id: string;
  accountId: string;
}

export type AuthenticatedRequest = FastifyRequest & { principal: Principal };

/** Injects the principal that the route's guard authenticated. */
export const Caller = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().principal,
);
