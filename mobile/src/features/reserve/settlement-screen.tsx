import {
  findTaxSettlement,
  formatAmountInput,
  getSettlementEffect,
  getYear,
  getYearRange,
  reopenTaxYear,
  type SettlementInput,
  settlementInputSchema,
  settleTaxYear,
  summarizeReserveYear,
} from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  Card,
  DateField,
  Divider,
  Footnote,
  FormScreen,
  NotFoundScreen,
  RowGroup,
  SegmentedField,
  toOptions,
  useMoney,
  useSchemaForm,
  ValueLine,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { useCommit } from '../saving';
import { useYearParam, useYearQuery } from '../tax-year';

const OUTCOME_LABELS = { payment: 'Final payment', refund: 'Refund' };

interface SettlementPreviewProps extends Pick<
  SettlementInput,
  'outcome' | 'amount'
> {
  year: number;
}

function SettlementPreview({ year, outcome, amount }: SettlementPreviewProps) {
  const money = useMoney();
  const held = useYearQuery(summarizeReserveYear, year).heldBeforeSettlement;
  const effect = getSettlementEffect(held, { outcome, amount });
  return (
    <Card>
      <ValueLine label={`Held for ${year}`} value={money.format(held)} />
      <ValueLine
        label={OUTCOME_LABELS[outcome]}
        value={money.formatSigned(outcome === 'refund' ? amount : -amount)}
      />
      <Divider />
      <ValueLine
        isTotal
        label={effect < 0 ? 'From your balance' : 'To your balance'}
        value={money.format(effect)}
        valueColor={effect < 0 ? 'danger' : 'good'}
        testID="settlement-effect"
      />
    </Card>
  );
}

function SettlementForm({ year }: { year: number }) {
  const commit = useCommit();
  const today = useToday();
  const settlement = findTaxSettlement(useLedger(), year);
  const form = useSchemaForm(settlementInputSchema, {
    taxYear: year,
    outcome: settlement?.refund ? 'refund' : 'payment',
    amount: settlement
      ? formatAmountInput(settlement.refund || settlement.finalPayment)
      : '',
    date: settlement?.date ?? today,
  });
  const { control } = form;
  const [outcome, amountText] = useWatch({
    control,
    name: ['outcome', 'amount'],
  });
  const { data: amount = 0 } =
    settlementInputSchema.shape.amount.safeParse(amountText);

  return (
    <FormScreen
      title={`Settle ${year}`}
      form={form}
      submitLabel="Settle year"
      onSubmit={(input) =>
        commit(settleTaxYear, input, { undoMessage: `${year} settled` })
      }
      deletion={
        settlement && {
          title: 'Delete this settlement?',
          message: `${year} opens again, and what it released is held again.`,
          onConfirm: () =>
            commit(reopenTaxYear, year, { undoMessage: `${year} reopened` }),
        }
      }
    >
      <SegmentedField
        control={control}
        name="outcome"
        label="How your return ended"
        options={toOptions(OUTCOME_LABELS)}
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint="Federal and state together, or 0 for none."
        isLead
        autoFocus={!settlement}
      />
      <SettlementPreview year={year} outcome={outcome} amount={amount} />
      <RowGroup>
        <DateField
          control={control}
          name="date"
          label={outcome === 'refund' ? 'Received' : 'Paid'}
          today={today}
          minDate={getYearRange(year + 1).start}
          maxDate={today}
        />
      </RowGroup>
      <Footnote>
        This isn’t income or an expense, so your profit and leftover stay the
        same.
      </Footnote>
    </FormScreen>
  );
}

export function SettlementScreen() {
  const year = useYearParam();
  const hasEnded = year < getYear(useToday());
  return hasEnded ? <SettlementForm year={year} /> : <NotFoundScreen />;
}
