import type { Change } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { getActiveSchedule } from '../periods/periods';
import { listIncomes } from '../transactions/incomes';
import { isReceivedIncome } from '../transactions/transaction';
import { partitionSpentCloses } from './stale-closes';

/**
 * Reverts each automatic close whose period is open again, because the income
 * that ended it was deleted, unmarked or moved back. A spent close stays.
 */
export function rollBackReopenedCloses(ledger: Ledger): Change {
  if (getActiveSchedule(ledger.settings)) return {};

  const latestPayDate =
    listIncomes(ledger.transactions).findLast(isReceivedIncome)?.date ?? '';
  const closes = ledger.periodCloses.filter(
    ({ status, isEndedByIncome, end }) =>
      status === 'automatic' && isEndedByIncome && end >= latestPayDate,
  );
  const [, unspentCloses] = partitionSpentCloses(ledger, closes);
  return { remove: unspentCloses, isAutomatic: true, isRollback: true };
}
