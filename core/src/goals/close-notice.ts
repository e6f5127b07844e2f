import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getLaterDate,
  toCalendarDate,
} from '../dates';
import { type Change, mergeChanges } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { updateSettings } from '../settings/settings-rules';
import { listPaidAllocations } from './close-status';
import { listEffectiveCloses } from './closes';
import {
  type Allocation,
  getAllocationTime,
  type PeriodClose,
} from './goal-records';

const MAX_NOTICE_AGE_DAYS = 7;

/** What the latest day's automatic closes put where. */
interface CloseNotice {
  closeIds: string[];
  range: DateRange;
  /** One per goal, summed over the closes. */
  allocations: Allocation[];
  total: Cents;
  /** The part of `total` that these closes had allocated before they ran again. */
  earlierTotal: Cents;
}

/** Returns null if no recent automatic close has moved money since the last dismissal. */
export function findCloseNotice(
  ledger: Ledger,
  today: CalendarDate,
): CloseNotice | null {
  const dismissedThrough = ledger.settings.closeNoticeDismissedThrough ?? '';
  const getDay = (close: PeriodClose) =>
    toCalendarDate(getAllocationTime(close));
  const unseenCloses = listEffectiveCloses(ledger.periodCloses).filter(
    (close) =>
      close.status === 'automatic' &&
      close.end > dismissedThrough &&
      countDaysBetween(getDay(close), today) <= MAX_NOTICE_AGE_DAYS &&
      sumAmounts(close.allocations) > 0,
  );
  const latest = maxBy(unseenCloses, getAllocationTime);
  if (!latest) return null;

  const closes = unseenCloses.filter(
    (close) => getDay(close) === getDay(latest),
  );
  const allocations = listPaidAllocations(ledger, closes);
  const total = sumAmounts(allocations);
  if (total === 0) return null;
  return {
    closeIds: closes.map(({ id }) => id),
    range: {
      start: (closes[0] ?? latest).date,
      end: (closes.at(-1) ?? latest).end,
    },
    allocations,
    total,
    earlierTotal: Math.min(
      total,
      sumBy(closes, ({ earlierTotal = 0 }) => earlierTotal),
    ),
  };
}

/** Also dismisses later closes, which were reported before those in the notice ran again. */
export function dismissCloseNotice(
  ledger: Ledger,
  { range }: CloseNotice,
): Change {
  const closeNoticeDismissedThrough = ledger.periodCloses
    .filter(({ status }) => status === 'automatic')
    .map(({ end }) => end)
    .reduce(getLaterDate, range.end);
  return updateSettings(ledger, { closeNoticeDismissedThrough });
}

/** Reverts the dismissal of the ascending `closes`, so that their new amounts are reported. */
export function restoreCloseNotice(
  ledger: Ledger,
  [firstClose]: readonly PeriodClose[],
): Change {
  const dismissedThrough = ledger.settings.closeNoticeDismissedThrough ?? '';
  if (!firstClose || firstClose.end > dismissedThrough) return {};
  return updateSettings(ledger, {
    closeNoticeDismissedThrough: addDays(firstClose.date, -1),
  });
}

/** Empties the closes instead of deleting them, or they would run again at once. */
export function undoCloses(ledger: Ledger, notice: CloseNotice): Change {
  const undoneCloses = ledger.periodCloses
    .filter(({ id }) => notice.closeIds.includes(id))
    .map((close) => ({ ...close, status: 'undone' as const, allocations: [] }));
  return mergeChanges([
    { put: undoneCloses },
    dismissCloseNotice(ledger, notice),
  ]);
}
