import {
  deleteTaxPayment,
  formatAmountOrZeroInput,
  formatQuarter,
  getDefaultPaymentDate,
  getYearRange,
  isAwaitingPayment,
  type QuarterSummary,
  saveTaxPayment,
  type TaxPayment,
  taxPaymentInputSchema,
} from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  AmountField,
  DateField,
  Footnote,
  FormScreen,
  goBack,
  NotFoundScreen,
  RowGroup,
  useSchemaForm,
} from '../../components';
import { useToday } from '../../store';
import { useCommit, useNewId } from '../saving';
import { PaymentPreview } from './payment-preview';
import { useRouteQuarter } from './quarter-routes';
import { WaiveQuarterRow } from './waive-quarter-row';

interface PaymentFormProps {
  summary: QuarterSummary;
  existing: TaxPayment | undefined;
}

function PaymentForm({ summary, existing }: PaymentFormProps) {
  const commit = useCommit();
  const today = useToday();
  const newId = useNewId();
  const { taxYear, quarter, federalDue, stateDue, payments } = summary;
  const quarterName = formatQuarter(summary);
  const form = useSchemaForm(taxPaymentInputSchema, {
    id: existing?.id ?? newId,
    taxYear,
    quarter,
    date: existing?.date ?? getDefaultPaymentDate(summary, today),
    federalAmount: formatAmountOrZeroInput(
      existing?.federalAmount ?? federalDue,
    ),
    stateAmount: formatAmountOrZeroInput(existing?.stateAmount ?? stateDue),
  });
  const canWaive =
    isAwaitingPayment(summary.status) &&
    summary.amountDue === 0 &&
    !form.formState.isDirty;
  const deletion = existing && {
    title: 'Delete this payment?',
    message:
      payments.length > 1
        ? 'Your reserve and balance will be worked out without it.'
        : `${quarterName} goes back to unpaid, and what it took returns to your reserve.`,
    onConfirm: () =>
      commit(deleteTaxPayment, existing.id, { undoMessage: 'Payment deleted' }),
  };

  return (
    <FormScreen
      title={`${quarterName} payment`}
      form={form}
      deletion={deletion}
      onSubmit={(input) =>
        commit(saveTaxPayment, input, {
          undoMessage:
            payments.length > 0 || input.federalAmount === 0
              ? 'Payment saved'
              : `${quarterName} marked paid`,
        })
      }
    >
      <AmountField
        control={form.control}
        name="federalAmount"
        label="Paid to the IRS"
        isLead
        autoFocus
      />
      <RowGroup>
        <AmountField
          control={form.control}
          name="stateAmount"
          label="Paid to your state"
          placeholder="Optional"
        />
        <DateField
          control={form.control}
          name="date"
          label="Date"
          today={today}
          minDate={getYearRange(taxYear).start}
          maxDate={today}
        />
      </RowGroup>
      <PaymentPreview />
      {canWaive && (
        <RowGroup>
          <WaiveQuarterRow quarterKey={summary} onWaived={goBack} />
        </RowGroup>
      )}
      <Footnote>
        This records a payment you’ve made. Ebbwise doesn’t send money.
      </Footnote>
    </FormScreen>
  );
}

export function PaymentFormScreen() {
  const { paymentId } = useLocalSearchParams<{ paymentId?: string }>();
  const summary = useRouteQuarter();
  // Read once, so that the form stays up while it closes after a deletion.
  const [existing] = useState(() =>
    summary?.payments.find(({ id }) => id === paymentId),
  );
  if (!summary || (paymentId && !existing)) return <NotFoundScreen />;
  return <PaymentForm summary={summary} existing={existing} />;
}
