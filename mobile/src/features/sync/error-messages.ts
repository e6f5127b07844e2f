import { BackendError, type BackendErrorCode } from '../../lib/sync';
import { SAVE_FAILED_TOAST } from '../saving';

const MESSAGES: Partial<Record<BackendErrorCode, string>> = {
  limit_reached: 'You have as many keys as you can. Revoke one first.',
  rate_limited: 'That was a lot of tries. Wait a minute, then try again.',
};

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof BackendError)) return SAVE_FAILED_TOAST.message;
  return (
    MESSAGES[error.code] ??
    'Ebbwise couldn’t connect. Check your internet, then try again.'
  );
}
