import { amountInputSchema, formatRate, splitIncome } from '@ebbwise/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useWatch } from 'react-hook-form';

import { Banner, Text, useMoney } from '../../../components';
import { useTransactionForm } from './use-transaction-form';

export function ReservePreview() {
  const money = useMoney();
  const { control } = useTransactionForm();
  const [amountText, tag, reserveRate = 0] = useWatch({
    control,
    name: ['amount', 'tag', 'reserveRate'],
  });
  const { data: amount = 0 } = amountInputSchema.safeParse(amountText);
  const { reserve, net } = splitIncome({ amount, tag, reserveRate });
  const isBusiness = tag === 'business';

  return (
    <Banner
      testID="reserve-preview"
      tone={isBusiness ? 'tax' : 'neutral'}
      icon={Landmark}
      title={`${money.format(reserve)} set aside for tax`}
      message={
        isBusiness
          ? `${money.format(net)} is yours to use`
          : 'Personal income is all yours to use'
      }
      trailing={
        isBusiness && (
          <Text variant="bodyStrong" color="tax">
            {formatRate(reserveRate)}
          </Text>
        )
      }
    />
  );
}
