import type { CalendarDate } from '../dates';

/** A notification that the ledger calls for, whether or not it has been delivered. */
export interface NotificationCandidate {
  id: string;
  /** A past date marks a missed notification that still applies today. */
  date: CalendarDate;
  /** `title` and `body` appear on the lock screen, so they hold no amount. */
  title: string;
  body: string;
  /** True if it is delivered at once when its hour has passed. */
  canCatchUp: boolean;
}
