import { partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { addDays, type CalendarDate, type DateRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { POSTING_DELAY_DAYS } from '../statements/review/imported-rows';
import type { ClosePlan } from './close-plan';
import { hasUnclosedIncome } from './close-status';
import { listEffectiveCloses, omitCloses } from './closes';
import {
  getGoalAmount,
  type GoalMovement,
  listGoalMovements,
} from './goal-movements';
import type { PeriodClose } from './goal-records';

type KnownImports = NonNullable<PeriodClose['knownImports']>;

function listImportIds(
  imports: Ledger['statementImports'],
  { start, end }: DateRange,
): string[] {
  return imports
    .filter(({ range }) => range.start <= end && range.end >= start)
    .map(({ id }) => id)
    .sort();
}

/**
 * Returns the imports that a close depends on. A bill can post after its period,
 * and today's balance can be low only because recent income is not imported yet.
 */
export function getKnownImports(
  { statementImports }: Ledger,
  {
    range,
    isLimitedByCurrentBalance,
  }: Pick<ClosePlan, 'range' | 'isLimitedByCurrentBalance'>,
  today: CalendarDate,
): KnownImports {
  const lastDay = isLimitedByCurrentBalance ? today : range.end;
  const end = addDays(lastDay, POSTING_DELAY_DAYS);
  return {
    through: end,
    ids: listImportIds(statementImports, { start: range.start, end }),
  };
}

/** True if a statement that `close` depends on was imported or undone after it ran. */
function hasChangedImports(
  { statementImports }: Ledger,
  { date, knownImports }: PeriodClose,
): boolean {
  if (!knownImports) return false;
  const range = { start: date, end: knownImports.through };
  return !isEqual(listImportIds(statementImports, range), knownImports.ids);
}

/** Without a second run, a user who logs in arrears would never fill a goal. */
function isBackfilled(
  ledger: Ledger,
  { date, end, incomeIds }: PeriodClose,
): boolean {
  return (
    incomeIds.length === 0 && hasUnclosedIncome(ledger, { start: date, end })
  );
}

/** Returns the automatic closes that ran before the records of their days were complete. */
export function listStaleCloses(
  ledger: Ledger,
  today: CalendarDate,
): PeriodClose[] {
  const closes = listEffectiveCloses(ledger.periodCloses).filter(
    (close) =>
      close.status === 'automatic' &&
      close.end < today &&
      (hasChangedImports(ledger, close) || isBackfilled(ledger, close)),
  );
  // Closes from two devices can overlap, and one run must plan each day once.
  return closes.filter(({ date }, index) =>
    closes.slice(0, index).every(({ end }) => end < date),
  );
}

/** Returns the withdrawals and purchases that would draw less without `closes`. */
function listDependentOutflows(
  ledger: Ledger,
  closes: readonly PeriodClose[],
): GoalMovement[] {
  const ledgerWithoutCloses = omitCloses(ledger, closes);
  return listGoalMovements(ledger).filter(
    ({ recordId: id, amount }) =>
      amount < 0 && getGoalAmount(ledgerWithoutCloses, { id }) < -amount,
  );
}

/** Splits `closes` into those that funded a later withdrawal or purchase, and the rest. */
export function partitionSpentCloses(
  ledger: Ledger,
  closes: readonly PeriodClose[],
): [spent: PeriodClose[], unspent: PeriodClose[]] {
  if (closes.length === 0) return [[], []];
  const outflows = listDependentOutflows(ledger, closes);
  return partition(closes, ({ allocations, allocatedOn }) =>
    allocations.some(
      ({ goalId, amount }) =>
        amount > 0 &&
        outflows.some(
          (outflow) => outflow.goalId === goalId && outflow.date >= allocatedOn,
        ),
    ),
  );
}
