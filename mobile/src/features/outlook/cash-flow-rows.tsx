import {
  type DateRange,
  type IncomeMethod,
  type Outlook,
  summarizeCashFlow,
} from '@ebbwise/core';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, ListRow, Text, useMoney, ValueLine } from '../../components';
import { KnownItemRow } from './known-item-row';
import { formatOnDate } from './outlook-labels';

const INCOME_LABELS: Record<IncomeMethod, { title: string; subtitle: string }> =
  {
    regular: {
      title: 'Usual income',
      subtitle: 'Your typical payment, after any tax reserve',
    },
    reliable: {
      title: 'Income to count on',
      subtitle: 'Reached in 7 of 10 similar stretches of your past year',
    },
    minimum: {
      title: 'Income to count on',
      subtitle: 'Your smallest recent payment, after your longest wait',
    },
  };

function LabeledRows({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View role="group" aria-label={label} style={styles.rows}>
      <Divider />
      <Text variant="captionStrong" color="muted" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

interface CashFlowRowsProps {
  outlook: Outlook;
  range: DateRange;
}

/** The sum from the balance before `range` to the balance after it. It belongs in a Card. */
export function CashFlowRows({ outlook, range }: CashFlowRowsProps) {
  const money = useMoney();
  const { today, threshold, dailySpending, incomeMethod } = outlook;
  const {
    startBalance,
    knownItems,
    estimatedIncome,
    estimatedSpending,
    endBalance,
  } = summarizeCashFlow(outlook, range);
  const isOneDay = range.start === range.end;

  return (
    <>
      <ValueLine
        label={range.start === today ? 'Balance now' : 'Balance the day before'}
        value={money.format(startBalance)}
      />
      {knownItems.length > 0 && (
        <LabeledRows label="Known">
          {knownItems.map((item) => (
            <KnownItemRow key={item.id} item={item} showsDate={!isOneDay} />
          ))}
        </LabeledRows>
      )}
      {(estimatedIncome > 0 || estimatedSpending > 0) && (
        <LabeledRows label="Estimated">
          {incomeMethod && estimatedIncome > 0 && (
            <ListRow
              icon={TrendingUp}
              tone="good"
              {...INCOME_LABELS[incomeMethod]}
              value={money.formatSigned(estimatedIncome)}
              valueColor="good"
            />
          )}
          {estimatedSpending > 0 && (
            <ListRow
              icon={ShoppingBasket}
              title="Everyday spending"
              subtitle={
                isOneDay
                  ? 'Your daily average, plus 10%'
                  : `About ${money.formatShort(dailySpending)} a day`
              }
              value={money.format(-estimatedSpending)}
            />
          )}
        </LabeledRows>
      )}
      <Divider />
      <ValueLine
        isTotal
        testID="end-balance"
        label={
          isOneDay
            ? 'Balance at day end'
            : `Balance ${formatOnDate(range.end, today)}`
        }
        value={money.format(endBalance)}
        valueColor={endBalance < threshold ? 'danger' : 'text'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Rows have their own padding, which replaces the card's gap.
  rows: { marginBottom: -8 },
  label: { marginTop: 10, marginBottom: -4 },
});
