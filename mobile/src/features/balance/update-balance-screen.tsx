import {
  findBalanceCheck,
  formatDate,
  listUnpaidOccurrences,
  previewBalanceCheck,
  recordBalanceCheck,
  signedAmountInputSchema,
} from '@ebbwise/core';
import { xor } from 'es-toolkit/array';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AmountField,
  Checkbox,
  Footnote,
  FormScreen,
  ListRow,
  RowGroup,
  Section,
  SwitchField,
  useMoney,
  useSchemaForm,
} from '../../components';
import {
  createLedgerSelector,
  selectBalance,
  useAppSelector,
  useLedger,
  useToday,
} from '../../store';
import { useCommit } from '../saving';
import { BalanceBreakdownCard } from './balance-breakdown-card';
import { OverdrawnField } from './overdrawn-field';

const balanceFormSchema = z.object({
  statedCash: signedAmountInputSchema,
  areSavingsElsewhere: z.boolean(),
  paidOccurrenceIds: z.array(z.string()),
});

const selectDueOccurrences = createLedgerSelector(listUnpaidOccurrences);

export function UpdateBalanceScreen() {
  const commit = useCommit();
  const ledger = useLedger();
  const today = useToday();
  const currentBalance = useAppSelector(selectBalance);
  const form = useSchemaForm(balanceFormSchema, {
    statedCash: '',
    areSavingsElsewhere: findBalanceCheck(ledger)?.areSavingsElsewhere ?? false,
    paidOccurrenceIds: [],
  });
  const { control } = form;
  const [cashText, areSavingsElsewhere] = useWatch({
    control,
    name: ['statedCash', 'areSavingsElsewhere'],
  });
  const { data: statedCash } = signedAmountInputSchema.safeParse(cashText);
  const breakdown =
    statedCash === undefined
      ? currentBalance
      : previewBalanceCheck(ledger, { statedCash, areSavingsElsewhere }, today);

  return (
    <FormScreen
      title="Update balance"
      form={form}
      onSubmit={(input) => commit(recordBalanceCheck, input)}
    >
      <AmountField
        control={control}
        name="statedCash"
        label="In your accounts today"
        hint="Add up what your bank shows right now."
        isLead
        autoFocus
      />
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

function AlreadyPaidSection() {
  const money = useMoney();
  const today = useToday();
  const dueOccurrences = useAppSelector(selectDueOccurrences);
  const { field } = useController<
    z.input<typeof balanceFormSchema>,
    'paidOccurrenceIds'
  >({ name: 'paidOccurrenceIds' });
  if (dueOccurrences.length === 0) return null;

  return (
    <Section title="Already paid any of these?">
      <RowGroup>
        {dueOccurrences.map(({ id, name, dueDate, amount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`Due ${formatDate(dueDate, today)}`}
            value={money.format(amount)}
            leading={
              <Checkbox
                label={`${name}, due ${formatDate(dueDate, today)}, already paid`}
                isChecked={field.value.includes(id)}
                onChange={() => field.onChange(xor(field.value, [id]))}
              />
            }
          />
        ))}
      </RowGroup>
      <Footnote>
        Check the bills that have left your account, so they aren’t taken off
        twice.
      </Footnote>
    </Section>
  );
}
