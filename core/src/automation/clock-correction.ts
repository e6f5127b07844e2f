import { millisecondsInDay } from 'date-fns/constants';
import { partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { createGeneratedPayment } from '../bills/occurrence-rules';
import { findPlannedOccurrence } from '../bills/occurrences';
import { sliceByDate } from '../collections';
import { addDays, type CalendarDate, getLaterDate } from '../dates';
import type { PeriodClose } from '../goals/goal-records';
import {
  type Change,
  mergeChanges,
  type Rule,
  type RuleContext,
} from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type LedgerRecord, TABLE_NAMES } from '../ledger/tables';
import { updateSettings } from '../settings/settings-rules';
import type { Transaction } from '../transactions/transaction';

/** The largest difference between the dates of two time zones. */
const MAX_ZONE_OFFSET_DAYS = 2;

/** Edits on fewer days than this can have been made under a wrong date. */
const MIN_TRUSTED_EDIT_DAY_COUNT = 3;

/** True if the ledger was in regular use after `now`: the clock is wrong, not the records. */
function isClockBehind(ledger: Ledger, { today, now }: RuleContext): boolean {
  const laterEditDays = TABLE_NAMES.flatMap<LedgerRecord>(
    (name) => ledger[name],
  )
    .flatMap(({ createdAt, updatedAt }) => [createdAt, updatedAt])
    .filter((timestamp) => timestamp > now)
    .map((timestamp) => Math.floor(timestamp / millisecondsInDay));
  return (
    (ledger.settings.firstUseDate ?? today) > today ||
    new Set(laterEditDays).size >= MIN_TRUSTED_EDIT_DAY_COUNT
  );
}

/** True if autopay would write `payment` again unchanged, so that removing it loses nothing. */
function isReproduciblePayment(ledger: Ledger, payment: Transaction): boolean {
  const { billLink, postedAt } = payment;
  const occurrence = billLink && findPlannedOccurrence(ledger, billLink);
  if (!occurrence?.isAutopay || occurrence.status !== 'unpaid') return false;
  const timing = { date: occurrence.dueDate, postedAt };
  return isEqual(payment, {
    ...payment,
    ...createGeneratedPayment(occurrence, timing),
  });
}

/** A close with income after `today` is omitted: that income shows that its days were real. */
function listPrematureCloses(
  { periodCloses, transactions }: Ledger,
  { today, now }: RuleContext,
): PeriodClose[] {
  const latestPostedAt = now + MAX_ZONE_OFFSET_DAYS * millisecondsInDay;
  const laterIds = new Set(
    sliceByDate(transactions, { start: addDays(today, 1) }).map(({ id }) => id),
  );
  return periodCloses.filter(
    ({ status, end, postedAt, incomeIds }) =>
      // An automatic close is redone even once it has ended: its limits depend on the date.
      (status === 'automatic' || (status === 'undone' && end >= today)) &&
      postedAt > latestPostedAt &&
      !incomeIds.some((id) => laterIds.has(id)),
  );
}

/** A close that the user undid is shortened instead, so that its income stays unallocated. */
function reopenCloses(
  ledger: Ledger,
  closes: readonly PeriodClose[],
  today: CalendarDate,
): Change {
  if (closes.length === 0) return {};
  const [undone, automatic] = partition(
    closes,
    ({ status }) => status === 'undone',
  );
  const yesterday = addDays(today, -1);
  const dismissedThrough = ledger.settings.closeNoticeDismissedThrough ?? '';
  return mergeChanges([
    {
      remove: automatic,
      put: undone
        .filter(({ date, end }) => date <= today && end > today)
        .map((close) => ({
          ...close,
          end: getLaterDate(close.date, yesterday),
        })),
    },
    dismissedThrough >= today
      ? updateSettings(ledger, {
          closeNoticeDismissedThrough: yesterday,
        })
      : {},
  ]);
}

/**
 * Reverts the autopay payments and closes that were written under a clock set
 * ahead. Their own rules write them again when their time comes.
 */
export const rollBackPrematureRecords: Rule<undefined> = (
  ledger,
  _,
  context,
) => {
  const payments = sliceByDate(ledger.transactions, {
    start: addDays(context.today, MAX_ZONE_OFFSET_DAYS + 1),
  }).filter((payment) => isReproduciblePayment(ledger, payment));
  const closes = listPrematureCloses(ledger, context);
  if (payments.length + closes.length === 0 || isClockBehind(ledger, context))
    return {};

  return {
    ...mergeChanges([
      { remove: payments },
      reopenCloses(ledger, closes, context.today),
    ]),
    isAutomatic: true,
    isRollback: true,
  };
};
