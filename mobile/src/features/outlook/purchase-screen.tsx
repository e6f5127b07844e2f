import {
  assessPurchase,
  getOutlookRange,
  getSafeToSpend,
  getLaterDate,
  purchaseInputSchema,
} from '@ebbwise/core';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  AmountField,
  Banner,
  DateField,
  RowGroup,
  Screen,
  useMoney,
  useSchemaForm,
} from '../../components';
import { useAppSelector, useToday } from '../../store';
import { NoBalanceState } from './no-balance-state';
import { formatOnDate } from './outlook-labels';
import { PurchaseChartCard, PurchaseVerdict } from './purchase-result';
import { selectLongRangeOutlook } from './selectors';

export function PurchaseScreen() {
  const money = useMoney();
  const today = useToday();
  const outlook = useAppSelector(selectLongRangeOutlook);
  const { control } = useSchemaForm(
    purchaseInputSchema,
    { amount: '', date: today },
    'onChange',
  );
  const [amount, pickedDate] = useWatch({ control, name: ['amount', 'date'] });
  // The picked date is in the past if the screen stays open over midnight.
  const date = getLaterDate(pickedDate, today);
  const { data: purchase } = purchaseInputSchema.safeParse({ amount, date });
  const assessment = outlook && purchase && assessPurchase(outlook, purchase);

  return (
    <Screen kind="form" title="Can I afford it?">
      {outlook ? (
        <>
          <AmountField
            control={control}
            name="amount"
            label="Amount"
            hint={`${money.formatShort(getSafeToSpend(outlook, date))} is safe to spend ${formatOnDate(date, today)}`}
            isLead
            autoFocus
          />
          {/* Directly under the amount, where the keypad does not cover it. */}
          <View aria-live="polite" testID="purchase-result">
            {assessment ? (
              <PurchaseVerdict outlook={outlook} assessment={assessment} />
            ) : (
              <Banner
                tone="action"
                icon={ShoppingBag}
                title="Try any amount and date"
                message="See what it would do to your balance. Nothing here is saved."
              />
            )}
          </View>
          <RowGroup>
            <DateField
              control={control}
              name="date"
              label="Date"
              today={today}
              minDate={today}
              maxDate={getOutlookRange(today).end}
            />
          </RowGroup>
          {assessment && (
            <PurchaseChartCard outlook={outlook} assessment={assessment} />
          )}
        </>
      ) : (
        <NoBalanceState />
      )}
    </Screen>
  );
}
