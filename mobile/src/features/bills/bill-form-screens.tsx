import {
  billInputSchema,
  type BillSummary,
  deleteBill,
  formatAmountInput,
  getDayOfMonth,
  saveBill,
} from '@ebbwise/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Footnote,
  FormScreen,
  NotFoundScreen,
  useSchemaForm,
} from '../../components';
import { selectBillSummaries, useAppSelector, useToday } from '../../store';
import { useCommit, useNewId } from '../saving';
import { BillFields } from './bill-fields';

export function NewBillScreen() {
  const commit = useCommit();
  const today = useToday();
  const form = useSchemaForm(billInputSchema, {
    id: useNewId(),
    name: '',
    amount: '',
    tag: 'personal',
    categoryId: null,
    recurrence: 'monthly',
    nextDue: today,
    dueDay: getDayOfMonth(today),
    isActive: true,
    isAutopay: false,
  });
  return (
    <FormScreen
      title="Add bill"
      form={form}
      onSubmit={(input) => commit(saveBill, input)}
    >
      <BillFields autoFocus />
    </FormScreen>
  );
}

export function EditBillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summaries = useAppSelector(selectBillSummaries);
  // Read once, so that the form stays up while it closes after a deletion.
  const [summary] = useState(() =>
    summaries.find(({ bill }) => bill.id === id),
  );
  return summary ? <EditBillForm {...summary} /> : <NotFoundScreen />;
}

function EditBillForm({ bill, terms }: BillSummary) {
  const commit = useCommit();
  const { id, name, tag, categoryId } = bill;
  const form = useSchemaForm(billInputSchema, {
    ...terms,
    id,
    name,
    tag,
    categoryId,
    amount: formatAmountInput(terms.amount),
    nextDue: terms.firstDue,
  });
  return (
    <FormScreen
      title="Edit bill"
      form={form}
      onSubmit={(input) => commit(saveBill, input)}
      deletion={{
        title: `Delete ${name}?`,
        message:
          'Its unpaid due dates are removed. Payments you’ve already made stay in your transactions.',
        onConfirm: () =>
          commit(deleteBill, id, { undoMessage: `${name} deleted` }),
        onDeleted: () => router.dismissTo('/bills'),
      }}
    >
      <BillFields />
      <Footnote>
        Changes apply to unpaid due dates from this pay period on.
      </Footnote>
    </FormScreen>
  );
}
