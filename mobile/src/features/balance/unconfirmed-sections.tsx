import { type Cents, formatDate, listUnconfirmedItems } from '@ebbwise/core';
import { xor } from 'es-toolkit/array';
import { type FieldPathByValue, useController } from 'react-hook-form';

import {
  Checkbox,
  Footnote,
  ListRow,
  RowGroup,
  Section,
  useMoney,
} from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';
import { getTransactionTitle } from '../transactions';
import type { BalanceFormValues } from './balance-form';

const selectUnconfirmedItems = createLedgerSelector(listUnconfirmedItems);

interface AnswerRowProps {
  /** The field that lists `id` while the row differs from its default. */
  fieldName: FieldPathByValue<BalanceFormValues, string[]>;
  id: string;
  title: string;
  subtitle: string;
  amount: Cents;
  checkboxLabel: string;
  isCheckedByDefault?: boolean;
}

function AnswerRow({
  fieldName,
  id,
  title,
  subtitle,
  amount,
  checkboxLabel,
  isCheckedByDefault = false,
}: AnswerRowProps) {
  const money = useMoney();
  const { field } = useController<BalanceFormValues, typeof fieldName>({
    name: fieldName,
  });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={money.format(amount)}
      leading={
        <Checkbox
          label={checkboxLabel}
          isChecked={field.value.includes(id) !== isCheckedByDefault}
          onChange={() => field.onChange(xor(field.value, [id]))}
        />
      }
    />
  );
}

export function AlreadyReceivedSection() {
  const today = useToday();
  const { dueIncomes, unloggedPay } = useAppSelector(selectUnconfirmedItems);
  const incomes = [...dueIncomes, ...unloggedPay];
  if (incomes.length === 0) return null;

  return (
    <Section title="Already received any of these?">
      <RowGroup>
        {incomes.map((income) => {
          const title = getTransactionTitle(income);
          const date = formatDate(income.date, today);
          return (
            <AnswerRow
              key={income.id}
              fieldName="receivedIncomeIds"
              id={income.id}
              title={title}
              subtitle={`Expected ${date}`}
              amount={income.amount}
              checkboxLabel={`${title}, expected ${date}, already received`}
            />
          );
        })}
      </RowGroup>
      <Footnote>
        Check what has reached your account. It’s logged, and isn’t added twice.
      </Footnote>
    </Section>
  );
}

export function AlreadyPaidSection() {
  const today = useToday();
  const { dueOccurrences, autopaidOccurrences } = useAppSelector(
    selectUnconfirmedItems,
  );
  const occurrences = [...dueOccurrences, ...autopaidOccurrences];
  if (occurrences.length === 0) return null;

  return (
    <Section title="Already paid any of these?">
      <RowGroup>
        {occurrences.map(({ id, name, dueDate, amount, status }) => {
          const isAutopaid = status === 'paid';
          const date = formatDate(dueDate, today);
          return (
            <AnswerRow
              key={id}
              fieldName={
                isAutopaid ? 'pendingOccurrenceIds' : 'paidOccurrenceIds'
              }
              id={id}
              title={name}
              subtitle={isAutopaid ? `Due ${date} · Autopay` : `Due ${date}`}
              amount={amount}
              checkboxLabel={`${name}, due ${date}, already paid`}
              isCheckedByDefault={isAutopaid}
            />
          );
        })}
      </RowGroup>
      <Footnote>
        Check only the bills that have left your account, so each is taken off
        once.
      </Footnote>
    </Section>
  );
}
