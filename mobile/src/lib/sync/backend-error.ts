import type { ErrorCode } from '@ebbwise/contracts';

/** `unreachable` covers network errors, timeouts and responses outside the contract. */
export type BackendErrorCode = ErrorCode | 'unreachable';

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode) {
    super(`Backend request failed with code "${code}"`);
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: BackendErrorCode[]
): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}
