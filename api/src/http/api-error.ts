import type { ErrorCode } from '@ebbwise/contracts';
import { HttpStatus } from '@nestjs/common';

export const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: HttpStatus.BAD_REQUEST,
  unauthorized: HttpStatus.UNAUTHORIZED,
  device_revoked: HttpStatus.UNAUTHORIZED,
  not_found: HttpStatus.NOT_FOUND,
  server_restored: HttpStatus.CONFLICT,
  limit_reached: HttpStatus.CONFLICT,
  account_erased: HttpStatus.GONE,
  request_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  account_full: HttpStatus.PAYLOAD_TOO_LARGE,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  unavailable: HttpStatus.SERVICE_UNAVAILABLE,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly status = STATUS_BY_CODE[code],
  ) {
    super(message);
  }
}
