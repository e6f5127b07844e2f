import {
  type Occurrence,
  setIncomeReceived,
  type Transaction,
} from '@ebbwise/core';
import { router } from 'expo-router';

import {
  Checkbox,
  Footnote,
  LinkButton,
  PagedRows,
  RowGroup,
  Section,
} from '../../components';
import { OccurrenceRow } from '../bills';
import { useCommit } from '../saving';
import {
  getTransactionTitle,
  openNewTransaction,
  TransactionRow,
} from '../transactions';

function PaycheckRow({ income }: { income: Transaction }) {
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

export function PaychecksSection({ incomes }: { incomes: Transaction[] }) {
  return (
    <Section
      title="Paychecks"
      action={<LinkButton label="Add income" onPress={openNewTransaction} />}
    >
      {incomes.length === 0 ? (
        <Footnote>No income in this period.</Footnote>
      ) : (
        <RowGroup>
          {incomes.map((income) => (
            <PaycheckRow key={income.id} income={income} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function BillsSection({ occurrences }: { occurrences: Occurrence[] }) {
  return (
    <Section
      title="Bills"
      action={
        <LinkButton
          label="Add bill"
          onPress={() => router.push('/bills/new')}
        />
      }
    >
      {occurrences.length === 0 ? (
        <Footnote>No bills fall due in this period.</Footnote>
      ) : (
        <RowGroup>
          {occurrences.map((occurrence) => (
            <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function OtherSpendingSection({
  expenses,
}: {
  expenses: Transaction[];
}) {
  if (expenses.length === 0) return null;
  return (
    <Section title="Other spending">
      <PagedRows
        items={[...expenses].reverse()}
        renderRow={(expense) => (
          <TransactionRow key={expense.id} transaction={expense} showsDate />
        )}
      />
    </Section>
  );
}
