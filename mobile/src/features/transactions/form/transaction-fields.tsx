import { isGeneratedPayment, type Transaction } from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  RowGroup,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
  toOptions,
} from '../../../components';
import { useAppSelector, useToday } from '../../../store';
import { CATEGORY_OPTIONS, TAG_OPTIONS } from '../../categories';
import { BackdatedNotice } from './backdated-notice';
import { BillLinkField } from './bill-link-field';
import { GoalLinkField } from './goal-link-field';
import { NoteSuggestions } from './note-suggestions';
import { ReceivedField } from './received-field';
import { ReservePreview } from './reserve-preview';
import { useTransactionForm } from './use-transaction-form';

const KIND_OPTIONS = toOptions({ income: 'Income', expense: 'Expense' });

export function TransactionFields({ existing }: { existing?: Transaction }) {
  const today = useToday();
  const hasBills = useAppSelector(({ ledger }) => ledger.bills.length > 0);
  const { control } = useTransactionForm();
  const [kind, tag, date, isRefund] = useWatch({
    control,
    name: ['kind', 'tag', 'date', 'isRefund'],
  });
  const isIncome = kind === 'income';
  const isFuture = date > today;
  // A payment that a paid toggle created must remain that bill's expense.
  const isKindFixed = existing !== undefined && isGeneratedPayment(existing);

  return (
    <>
      {!isKindFixed && (
        <SegmentedField
          control={control}
          name="kind"
          label="Type"
          options={KIND_OPTIONS}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        isLead
        autoFocus={!existing}
      />
      <SegmentedField
        control={control}
        name="tag"
        label="Tag"
        options={TAG_OPTIONS}
      />
      {isIncome && <ReservePreview />}
      <RowGroup>
        {!isIncome && tag === 'business' && (
          <SelectField
            control={control}
            name="categoryId"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
        )}
        <DateField
          control={control}
          name="date"
          label="Date"
          today={today}
          hint={
            isIncome && isFuture
              ? 'Saved as expected. It counts once you mark it received.'
              : undefined
          }
        />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder={isIncome ? 'Who paid you?' : 'What was it for?'}
        />
      </RowGroup>
      {!existing && <NoteSuggestions />}
      {!isIncome && !isRefund && <GoalLinkField />}
      {!isIncome && (hasBills || !isKindFixed) && (
        <RowGroup>
          {hasBills && !isRefund && <BillLinkField existing={existing} />}
          {!isKindFixed && (
            <SwitchField
              control={control}
              name="isRefund"
              label="Money back"
              hint="A refund for something you bought."
            />
          )}
        </RowGroup>
      )}
      {isIncome && existing?.isExpected && (
        <ReceivedField expectedDate={existing.date} />
      )}
      <BackdatedNotice existing={existing} />
    </>
  );
}
