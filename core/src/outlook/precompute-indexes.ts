import { listPaymentGroups } from '../bills/payments';
import { type CalendarDate, getYear } from '../dates';
import { sumGoalMovements } from '../goals/goal-movements';
import type { Ledger } from '../ledger/ledger';
import { getCurrentPeriod } from '../periods/periods';
import {
  type IncrementalTask,
  visitInBatches,
} from '../tasks/incremental-task';
import { estimateYearTax } from '../tax-estimate/year-estimate';
import { getReserveHeld } from '../tax/reserve';
import { listInvoiceIncomes } from '../transactions/incomes';
import { findAlertOn } from './tight-alert';

/**
 * Runs the queries that index every transaction, one per step. After a bulk
 * change, the next render would otherwise rebuild all of those indexes at once.
 */
export function precomputeIndexes(
  ledger: Ledger,
  today: CalendarDate,
): IncrementalTask<void> {
  const queries = [
    () => listPaymentGroups(ledger.transactions),
    () => listInvoiceIncomes(ledger.transactions),
    () => getCurrentPeriod(ledger, today),
    () => sumGoalMovements(ledger, { end: today }),
    () => getReserveHeld(ledger, today),
    () => estimateYearTax(ledger, getYear(today), today),
    () => findAlertOn(ledger, today),
  ];
  return visitInBatches(queries, (runQuery) => runQuery(), 1);
}
