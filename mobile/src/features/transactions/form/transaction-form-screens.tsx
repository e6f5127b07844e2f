import {
  addTransaction,
  calendarDateSchema,
  deleteTransaction,
  findGoalState,
  findTransaction,
  formatAmountInput,
  getDefaultReserveRate,
  positiveCentsSchema,
  saveTransaction,
  toEarlierIncomeId,
  type Transaction,
  transactionInputSchema,
  transactionSchema,
} from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { FormScreen, NotFoundScreen, useSchemaForm } from '../../../components';
import { useInitialLedger, useToday } from '../../../store';
import { useCommit, useNewId } from '../../saving';
import { TransactionFields } from './transaction-fields';
import { getTransactionTitle } from '../transaction-labels';

/** Links can come from outside the app, so an invalid parameter is ignored. */
const prefillSchema = z.object({
  kind: transactionSchema.shape.kind.catch('income'),
  amount: z.coerce
    .number()
    .pipe(positiveCentsSchema)
    .transform(formatAmountInput)
    .catch(''),
  date: calendarDateSchema.nullable().catch(null),
  goalId: transactionSchema.shape.goalId.catch(null),
  tag: transactionSchema.shape.tag.catch('business'),
  isEarlierIncome: z.stringbool().catch(false),
});

export function NewTransactionScreen() {
  const commit = useCommit();
  const today = useToday();
  const ledger = useInitialLedger();
  const { kind, amount, date, tag, goalId, isEarlierIncome } =
    prefillSchema.parse(useLocalSearchParams());
  const id = useNewId();
  const goal = findGoalState(ledger, goalId)?.goal;
  const form = useSchemaForm(transactionInputSchema, {
    id: isEarlierIncome ? toEarlierIncomeId(id) : id,
    kind,
    amount,
    date: date ?? today,
    tag,
    categoryId: null,
    note: goal?.name ?? '',
    isExpected: false,
    isRefund: false,
    billId: null,
    goalId: goal?.id ?? null,
    reserveRate: getDefaultReserveRate(ledger),
  });
  return (
    <FormScreen
      title="Add transaction"
      form={form}
      onSubmit={(input) => commit(addTransaction, input)}
    >
      <TransactionFields />
    </FormScreen>
  );
}

export function EditTransactionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays up while it closes after a deletion.
  const transaction = findTransaction(useInitialLedger(), id);
  return transaction ? (
    <EditTransactionForm transaction={transaction} />
  ) : (
    <NotFoundScreen />
  );
}

function EditTransactionForm({ transaction }: { transaction: Transaction }) {
  const commit = useCommit();
  const ledger = useInitialLedger();
  const { id, amount, billLink } = transaction;
  const form = useSchemaForm(transactionInputSchema, {
    ...transaction,
    amount: formatAmountInput(amount),
    billId: billLink?.billId ?? null,
    goalId: findGoalState(ledger, transaction.goalId)?.goal.id ?? null,
    reserveRate: getDefaultReserveRate(ledger, transaction),
  });
  return (
    <FormScreen
      title="Edit transaction"
      form={form}
      onSubmit={(input) => commit(saveTransaction, input)}
      deletion={{
        title: 'Delete this transaction?',
        message: billLink
          ? 'The bill that it paid goes back to unpaid.'
          : 'Your figures will be worked out without it.',
        onConfirm: () =>
          commit(deleteTransaction, id, {
            undoMessage: `${getTransactionTitle(transaction)} deleted`,
          }),
      }}
    >
      <TransactionFields existing={transaction} />
    </FormScreen>
  );
}
