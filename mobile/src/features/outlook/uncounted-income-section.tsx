import { isLateIncome, listIncomes } from '@ebbwise/core';

import { Footnote, RowGroup, Section } from '../../components';
import { createLedgerSelector, useAppSelector } from '../../store';
import { TransactionRow } from '../transactions';

const selectLateIncomes = createLedgerSelector(({ transactions }, today) =>
  listIncomes(transactions).filter((income) => isLateIncome(income, today)),
);

export function UncountedIncomeSection() {
  const lateIncomes = useAppSelector(selectLateIncomes);
  if (lateIncomes.length === 0) return null;

  return (
    <Section title="Late, so not counted">
      <RowGroup>
        {lateIncomes.map((income) => (
          <TransactionRow key={income.id} transaction={income} showsDate />
        ))}
      </RowGroup>
      <Footnote>
        A late payment counts again once you mark it received or give it a new
        date.
      </Footnote>
    </Section>
  );
}
