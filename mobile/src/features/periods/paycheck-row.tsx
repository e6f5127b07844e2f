import { setIncomeReceived, type Transaction } from '@ebbwise/core';

import { Checkbox } from '../../components';
import { useCommit } from '../saving';
import { getTransactionTitle, TransactionRow } from '../transactions';

export function PaycheckRow({ income }: { income: Transaction }) {
  const commit = useCommit();
  const title = getTransactionTitle(income);
  // Undo matters here: toggling back would date the income today.
  const setReceived = (isReceived: boolean) =>
    commit(
      setIncomeReceived,
      { id: income.id, isReceived },
      {
        undoMessage: `${title} ${isReceived ? 'received today' : 'marked as expected'}`,
      },
    );

  return (
    <TransactionRow
      transaction={income}
      showsDate
      icon={undefined}
      leading={
        <Checkbox
          label={`${title}, received`}
          isChecked={!income.isExpected}
          onChange={setReceived}
        />
      }
    />
  );
}
