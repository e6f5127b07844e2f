import { amountInputSchema, splitIncome } from '@ebbwise/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useWatch } from 'react-hook-form';

import { Banner, useMoney } from '../../../components';
import { IncomeRateChip } from '../../reserve';
import { useTransactionForm } from './use-transaction-form';

export function ReservePreview() {
  const money = useMoney();
  const { control, setValue } = useTransactionForm();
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
          <IncomeRateChip
            amount={amount}
            rate={reserveRate}
            onChange={(rate) =>
              setValue('reserveRate', rate, { shouldDirty: true })
            }
          />
        )
      }
    />
  );
}
