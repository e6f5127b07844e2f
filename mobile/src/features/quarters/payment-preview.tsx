import {
  type MoneyFormatter,
  type PaymentFunding,
  previewTaxPayment,
  taxPaymentInputSchema,
} from '@ebbwise/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useWatch } from 'react-hook-form';

import { Banner, useMoney } from '../../components';
import { useLedger, useServices } from '../../store';

function describeBalanceChange(
  { balanceChange }: PaymentFunding,
  money: MoneyFormatter,
): string {
  const amount = money.format(Math.abs(balanceChange));
  if (balanceChange === 0) return 'Your balance stays the same';
  return balanceChange < 0
    ? `${amount} comes out of your balance`
    : `You paid it before your last balance update, so this frees ${amount}`;
}

/** Shows where the payment in the surrounding form would come from. */
export function PaymentPreview() {
  const ledger = useLedger();
  const money = useMoney();
  const { clock } = useServices();
  const { data: input } = taxPaymentInputSchema.safeParse(useWatch());
  if (!input) return null;

  const funding = previewTaxPayment(ledger, input, clock.now());
  return (
    <Banner
      testID="payment-preview"
      tone={funding.balanceChange < 0 ? 'caution' : 'tax'}
      icon={Landmark}
      title={`${money.format(funding.fromReserve)} from your tax reserve`}
      message={describeBalanceChange(funding, money)}
    />
  );
}
