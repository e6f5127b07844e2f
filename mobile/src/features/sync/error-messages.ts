import { BackendError, type BackendErrorCode } from '../../lib/sync';

const MESSAGES: Partial<Record<BackendErrorCode, string>> = {
  limit_reached: 'You have as many keys as you can. Revoke one first.',
  rate_limited: 'That was a lot of tries. Wait a minute, then try again.',
};

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof BackendError)) {
    return 'That wasn’t saved. Check that your phone has free space, then try again.';
  }
  return (
    MESSAGES[error.code] ??
    'Ebbwise couldn’t connect. Check your internet, then try again.'
  );
}
