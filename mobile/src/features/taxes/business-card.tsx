import {
  CATEGORY_LABELS,
  type CategoryId,
  type CategoryTotal,
  type Cents,
  getYearToDate,
  summarizeBusiness,
} from '@ebbwise/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  Icon,
  ProgressBar,
  Text,
  Touchable,
  useMoney,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { MIN_TOUCH_SIZE } from '../../theme';

/** Without `categoryId`, opens the year's business income. */
function openTransactions(year: number, categoryId?: CategoryId): void {
  router.push({
    pathname: '/business-transactions',
    params: { year, categoryId },
  });
}

interface TotalProps {
  label: string;
  amount: Cents;
  isLoss?: boolean;
  testID: string;
}

function Total({ label, amount, isLoss, testID }: TotalProps) {
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text
        variant="figure"
        color={isLoss ? 'danger' : 'text'}
        testID={testID}
        style={styles.total}
      >
        {useMoney().formatShort(amount)}
      </Text>
    </View>
  );
}

interface CategoryRowProps extends CategoryTotal {
  year: number;
  maxAmount: Cents;
}

function CategoryRow({
  year,
  categoryId,
  amount,
  maxAmount,
}: CategoryRowProps) {
  const label = CATEGORY_LABELS[categoryId];
  return (
    <Touchable
      testID="category-row"
      onPress={() => openTransactions(year, categoryId)}
      style={styles.category}
    >
      <View style={styles.categoryLine}>
        <Text style={styles.categoryLabel}>{label}</Text>
        <Text variant="bodyStrong" isTabular>
          {useMoney().format(amount)}
        </Text>
        <Icon source={ChevronRight} size={16} />
      </View>
      <View aria-hidden>
        <ProgressBar label={label} fraction={amount / maxAmount} />
      </View>
    </Touchable>
  );
}

export function BusinessCard({ year }: { year: number }) {
  const ledger = useLedger();
  const today = useToday();
  const { income, expenses, profit, categories } = useMemo(
    () => summarizeBusiness(ledger, getYearToDate(year, today)),
    [ledger, year, today],
  );
  const maxAmount = Math.max(1, ...categories.map(({ amount }) => amount));

  return (
    <Card>
      <View style={styles.totals}>
        <Touchable onPress={() => openTransactions(year)}>
          <Total label="Business income" amount={income} testID="tax-income" />
        </Touchable>
        <Total label="Expenses" amount={expenses} testID="tax-expenses" />
        <Total
          label="Profit"
          amount={profit}
          isLoss={profit < 0}
          testID="tax-profit"
        />
      </View>
      <Divider />
      <View>
        {categories.map((category) => (
          <CategoryRow
            key={category.categoryId}
            year={year}
            maxAmount={maxAmount}
            {...category}
          />
        ))}
        {categories.length === 0 && (
          <Text variant="caption" color="muted">
            No business expenses in {year}. Tag an expense Business and it shows
            up here under its category.
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  total: { fontSize: 18 },
  category: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6, gap: 4 },
  categoryLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  categoryLabel: { flex: 1 },
});
