import { createHash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { ApiError } from '../http/api-error';

const SECRET_BYTE_COUNT = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** Every secret has 256 bits of entropy, so it needs no salt or slow hash. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

export function hashBearerToken({ headers }: FastifyRequest): Buffer {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError(
      'unauthorized',
      'Expected the header "Authorization: Bearer <token>".',
    );
  }
  return hashSecret(token);
}
