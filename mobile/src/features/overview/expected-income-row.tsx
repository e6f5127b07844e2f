import { listIncomes } from '@ebbwise/core';

import { RowGroup } from '../../components';
import { createLedgerSelector, useAppSelector } from '../../store';
import { PaycheckRow } from '../periods';

const selectEarliestExpectedIncome = createLedgerSelector(({ transactions }) =>
  listIncomes(transactions).find(({ isExpected }) => isExpected),
);

/** Expected income is in no total until the user marks it received, so it stays in view. */
export function ExpectedIncomeRow() {
  const income = useAppSelector(selectEarliestExpectedIncome);
  if (!income) return null;

  return (
    <RowGroup>
      <PaycheckRow key={income.id} income={income} />
    </RowGroup>
  );
}
