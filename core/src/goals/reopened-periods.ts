import { toCalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import { getActiveSchedule } from '../periods/periods';
import { listIncomes } from '../transactions/incomes';
import { isReceivedIncome } from '../transactions/transaction';
import { partitionSpentCloses } from './stale-closes';

/**
 * Reverts today's automatic closes whose period is open again, because the income
 * that ended it was deleted, unmarked or moved back. An older close stays: under
 * today's shares and balance, its second run could allocate less.
 */
export const rollBackReopenedCloses: Rule<undefined> = (
  ledger,
  _,
  { today },
) => {
  if (getActiveSchedule(ledger.settings)) return {};

  const latestPayDate =
    listIncomes(ledger.transactions).findLast(isReceivedIncome)?.date ?? '';
  const closes = ledger.periodCloses.filter(
    ({ status, isEndedByIncome, end, postedAt }) =>
      status === 'automatic' &&
      isEndedByIncome &&
      end >= latestPayDate &&
      toCalendarDate(postedAt) === today,
  );
  const [, unspentCloses] = partitionSpentCloses(ledger, closes);
  return { remove: unspentCloses, isAutomatic: true, isRollback: true };
};
