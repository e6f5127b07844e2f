import {
  amountInputSchema,
  findBill,
  findOccurrenceToSettle,
  formatDate,
  isGeneratedPayment,
  type Transaction,
} from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import {
  FieldRow,
  SelectField,
  Text,
  useValueAlignment,
} from '../../../components';
import { useLedger, useToday } from '../../../store';
import { useTransactionForm } from './use-transaction-form';

const LABEL = 'Pays a bill';

function describeEffect(otherPayment: Transaction | undefined): string {
  if (!otherPayment) return 'Settles';
  return isGeneratedPayment(otherPayment)
    ? 'Replaces the payment for'
    : 'Adds to the payment for';
}

export function BillLinkField({ existing }: { existing?: Transaction }) {
  const ledger = useLedger();
  const today = useToday();
  const textAlign = useValueAlignment();
  const { control, getValues, setValue, clearErrors } = useTransactionForm();
  const [billId, date, amountText] = useWatch({
    control,
    name: ['billId', 'date', 'amount'],
  });
  const amount = amountInputSchema.safeParse(amountText).data;
  const occurrence = findOccurrenceToSettle(
    ledger,
    { billId, date, amount },
    existing,
  );

  const describeLink = () => {
    if (!occurrence)
      return billId
        ? 'This bill has nothing left to pay, so it won’t be linked.'
        : undefined;
    const otherPayment = occurrence.payments.find(
      ({ id }) => id !== existing?.id,
    );
    return `${describeEffect(otherPayment)} the one due ${formatDate(occurrence.dueDate, today)}.`;
  };

  const copyBillDetails = (selectedId: string | null) => {
    const bill = findBill(ledger, selectedId);
    if (!bill) return;
    setValue('tag', bill.tag);
    setValue('categoryId', bill.categoryId);
    clearErrors('categoryId');
    if (getValues('note') === '') setValue('note', bill.name);
  };

  if (
    occurrence &&
    existing &&
    (isGeneratedPayment(existing) || !findBill(ledger, billId))
  ) {
    return (
      <FieldRow label={LABEL} hint={describeLink()}>
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          style={{ flex: 1, paddingVertical: 8, textAlign }}
        >
          {occurrence.name}
        </Text>
      </FieldRow>
    );
  }

  const options = [
    { value: null, label: 'No' },
    ...ledger.bills.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <SelectField
      control={control}
      name="billId"
      label={LABEL}
      options={options}
      hint={describeLink()}
      onValueChange={copyBillDetails}
    />
  );
}
