import type { Cursor } from '@ebbwise/contracts';

/**
 * A row's rank in its account's arrival order. Positions are assigned under
 * the account's row lock, so they commit in order and a reader skips none.
 */
export type Position = number;

/** Follows the clock in milliseconds, but rises even if the clock does not. */
export function getNextPosition(lastPosition: Position): Position {
  return Math.max(Date.now(), lastPosition + 1);
}

export function formatCursor(position: Position): Cursor {
  return new Date(position).toISOString();
}

export function parseCursor(cursor: Cursor | undefined): Position {
  return cursor === undefined ? 0 : Date.parse(cursor);
}
