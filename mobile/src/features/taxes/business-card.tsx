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
  Deferred,
  Divider,
  Icon,
  ProgressBar,
  Text,
  Touchable,
  useMoney,
  ValueLine,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { MIN_TOUCH_SIZE, useWidthClass } from '../../theme';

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
  const money = useMoney();
  const color = isLoss ? 'danger' : 'text';
  if (useWidthClass() !== 'regular')
    return (
      <ValueLine
        label={label}
        value={money.format(amount)}
        valueColor={color}
        testID={testID}
      />
    );
  // Small cents let three five-figure totals share a line.
  const [units, cents] = money.formatShort(amount).split('.');
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={color} testID={testID} style={styles.total}>
        {units}
        {cents !== undefined && (
          <Text variant="badge" color={color}>
            .{cents}
          </Text>
        )}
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
        <View style={styles.categoryTotal}>
          <ValueLine
            label={label}
            labelColor="text"
            value={useMoney().format(amount)}
          />
        </View>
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
  const hasColumns = useWidthClass() === 'regular';
  const maxAmount = Math.max(1, ...categories.map(({ amount }) => amount));

  return (
    <Card>
      <View style={[styles.totals, hasColumns && styles.columns]}>
        <Touchable
          style={styles.touchArea}
          onPress={() => openTransactions(year)}
        >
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
        <Deferred>
          {categories.map((category) => (
            <CategoryRow
              key={category.categoryId}
              year={year}
              maxAmount={maxAmount}
              {...category}
            />
          ))}
        </Deferred>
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
  totals: { gap: 8 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  touchArea: { paddingVertical: 12, marginVertical: -12 },
  total: { fontSize: 18 },
  category: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6, gap: 4 },
  categoryLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  categoryTotal: { flex: 1 },
});
