import {
  getOutlookRange,
  getSafeToSpend,
  getLaterDate,
  purchaseInputSchema,
} from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  Footnote,
  RowGroup,
  Screen,
  useMoney,
  useSchemaForm,
} from '../../components';
import { useAppSelector, useToday } from '../../store';
import { NoBalanceState } from './no-balance-state';
import { formatOnDate } from './outlook-labels';
import { PurchaseResult } from './purchase-result';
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
          {purchase && <PurchaseResult outlook={outlook} purchase={purchase} />}
          <Footnote>Try any amount and date. Nothing here is saved.</Footnote>
        </>
      ) : (
        <NoBalanceState />
      )}
    </Screen>
  );
}
