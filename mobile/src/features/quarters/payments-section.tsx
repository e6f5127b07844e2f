import {
  formatWeekdayDate,
  getPaymentTotal,
  type MoneyFormatter,
  type QuarterSummary,
  type TaxPayment,
} from '@ebbwise/core';
import Check from 'lucide-react-native/icons/check';

import { ListRow, RowGroup, Section, useMoney } from '../../components';
import { useToday } from '../../store';
import { openPaymentForm } from './quarter-routes';

function describeRecipients(
  { federalAmount, stateAmount }: TaxPayment,
  money: MoneyFormatter,
): string {
  if (stateAmount === 0) return 'Federal';
  if (federalAmount === 0) return 'State';
  return `Includes ${money.formatShort(stateAmount)} state`;
}

export function PaymentsSection({ summary }: { summary: QuarterSummary }) {
  const money = useMoney();
  const today = useToday();
  if (summary.payments.length === 0) return null;

  return (
    <Section title="Payments">
      <RowGroup>
        {summary.payments.map((payment) => (
          <ListRow
            key={payment.id}
            testID="tax-payment-row"
            icon={Check}
            tone="good"
            title={formatWeekdayDate(payment.date, today)}
            subtitle={describeRecipients(payment, money)}
            value={money.format(getPaymentTotal(payment))}
            hasChevron
            onPress={() => openPaymentForm(summary, payment.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
