import {
  findBalanceCheck,
  previewBalanceCheck,
  recordBalanceCheck,
} from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  FormScreen,
  RowGroup,
  SwitchField,
  useSchemaForm,
} from '../../components';
import {
  selectBalance,
  useAppSelector,
  useLedger,
  useToday,
} from '../../store';
import { useCommit } from '../saving';
import { BalanceBreakdownCard } from './balance-breakdown-card';
import { balanceFormSchema } from './balance-form';
import { OverdrawnField } from './overdrawn-field';
import {
  AlreadyPaidSection,
  AlreadyReceivedSection,
} from './unconfirmed-sections';

export function UpdateBalanceScreen() {
  const commit = useCommit();
  const ledger = useLedger();
  const today = useToday();
  const currentBalance = useAppSelector(selectBalance);
  const form = useSchemaForm(balanceFormSchema, {
    statedCash: '',
    areSavingsElsewhere: findBalanceCheck(ledger)?.areSavingsElsewhere ?? false,
    receivedIncomeIds: [],
    paidOccurrenceIds: [],
    pendingOccurrenceIds: [],
  });
  const { control } = form;

  const { data: input } = balanceFormSchema.safeParse(useWatch({ control }));
  const breakdown = input
    ? previewBalanceCheck(ledger, input, today)
    : currentBalance;

  return (
    <FormScreen
      title="Update balance"
      form={form}
      onSubmit={(output) => commit(recordBalanceCheck, output)}
    >
      <AmountField
        control={control}
        name="statedCash"
        label="In your accounts today"
        hint="Add up what your bank shows right now."
        isLead
        autoFocus
      />
      {/* First, so that the keyboard does not hide it: left unanswered, it can count an income twice. */}
      <AlreadyReceivedSection />
      <BalanceBreakdownCard breakdown={breakdown} />
      <RowGroup>
        <SwitchField
          control={control}
          name="areSavingsElsewhere"
          label="My tax and goal money is kept elsewhere"
          hint="It isn’t part of the amount above."
        />
        <OverdrawnField control={control} name="statedCash" />
      </RowGroup>
      <AlreadyPaidSection />
    </FormScreen>
  );
}
