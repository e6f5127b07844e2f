import {
  CATEGORY_LABELS,
  classificationSchema,
  getTaxCategory,
  getYearToDate,
  listBusinessTransactions,
  sumCashFlow,
} from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { useMemo } from 'react';

import {
  Button,
  Card,
  EmptyState,
  formatCount,
  Screen,
  useMoney,
  ValueLine,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { useYearParam } from '../tax-year';
import { openNewTransaction, TransactionList } from '../transactions';

const categoryParamSchema = classificationSchema.shape.categoryId.catch(null);

/** Lists a year's expenses in the route's `categoryId`, or without one, its business income. */
export function BusinessTransactionsScreen() {
  const money = useMoney();
  const ledger = useLedger();
  const today = useToday();
  const year = useYearParam();
  const categoryId = categoryParamSchema.parse(
    useLocalSearchParams().categoryId,
  );
  const transactions = useMemo(
    () =>
      listBusinessTransactions(ledger, getYearToDate(year, today))
        .filter((transaction) => getTaxCategory(transaction) === categoryId)
        .reverse(),
    [ledger, year, today, categoryId],
  );

  return (
    <Screen
      title={categoryId ? CATEGORY_LABELS[categoryId] : 'Business income'}
      isScrollable={false}
    >
      <TransactionList
        transactions={transactions}
        header={
          transactions.length > 0 ? (
            <Card>
              <ValueLine
                label={`${formatCount(transactions.length, 'transaction')} in ${year}`}
                value={money.formatSigned(sumCashFlow(transactions))}
                testID="business-transactions-total"
              />
            </Card>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon={Receipt}
            title={`Nothing in ${year}`}
            message="Transactions show up here once you tag them Business."
          >
            <Button
              label="Add a transaction"
              onPress={() =>
                openNewTransaction({ kind: categoryId ? 'expense' : 'income' })
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
