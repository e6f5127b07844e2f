import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** PostgreSQL quotes the offending value in messages of this SQLSTATE class. */
const DATA_EXCEPTION_CLASS = '22';

interface ErrorDescription {
  reason: string;
  stack?: string;
}

/** Returns the parts of `error` that are safe to log: no SQL parameter or row value. */
export function describeError(error: unknown): ErrorDescription {
  // Drizzle's own message and stack list the query's parameters.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (error instanceof DatabaseError) {
    const { code = '', message } = error;
    const detail = code.startsWith(DATA_EXCEPTION_CLASS) ? '' : `: ${message}`;
    return { reason: `SQLSTATE ${code}${detail}` };
  }
  return error instanceof Error
    ? { reason: error.message, stack: error.stack }
    : { reason: `Non-error value of type ${typeof error}` };
}
