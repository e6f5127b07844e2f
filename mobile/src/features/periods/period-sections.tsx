import { type Occurrence, type Transaction } from '@ebbwise/core';
import { router } from 'expo-router';

import {
  EmptyCard,
  LinkButton,
  PagedRows,
  RowGroup,
  Section,
} from '../../components';
import { OccurrenceRow } from '../bills';
import { openNewTransaction, TransactionRow } from '../transactions';
import { PaycheckRow } from './paycheck-row';

export function PaychecksSection({ incomes }: { incomes: Transaction[] }) {
  return (
    <Section
      title="Paychecks"
      action={<LinkButton label="Add income" onPress={openNewTransaction} />}
    >
      {incomes.length === 0 ? (
        <EmptyCard>No income in this period.</EmptyCard>
      ) : (
        <PagedRows
          items={incomes}
          renderRow={(income) => (
            <PaycheckRow key={income.id} income={income} />
          )}
        />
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
        <EmptyCard>No bills fall due in this period.</EmptyCard>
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
