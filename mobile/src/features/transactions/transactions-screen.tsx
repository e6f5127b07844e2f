import {
  filterTransactions,
  sumCashFlow,
  type TransactionFilter,
} from '@ebbwise/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  formatCount,
  Screen,
  SearchBox,
  useMoney,
  ValueLine,
} from '../../components';
import { selectTransactions, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { BillsLink } from '../bills';
import {
  AddTransactionButton,
  openNewTransaction,
} from './add-transaction-button';
import { FilterBar } from './filter-bar';
import { TransactionList, type TransactionListRef } from './transaction-list';

export function TransactionsScreen() {
  const money = useMoney();
  const transactions = useAppSelector(selectTransactions);
  const listRef = useRef<TransactionListRef>(null);
  const [filter, setFilter] = useState<TransactionFilter>({});
  const matches = useMemo(
    () => filterTransactions(transactions, filter),
    [transactions, filter],
  );
  const isFiltered = Object.values(filter).some(Boolean);

  const updateFilter = (changes: TransactionFilter) => {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const header = isFiltered ? (
    <Card>
      <ValueLine
        label={formatCount(matches.length, 'transaction')}
        value={money.formatSigned(sumCashFlow(matches))}
        testID="filter-total"
      />
    </Card>
  ) : (
    <BillsLink />
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Nothing matches"
      message="Try another word or amount, or fewer filters."
    >
      <Button
        label="Show everything"
        variant="secondary"
        onPress={() => setFilter({})}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ArrowLeftRight}
      title="No transactions yet"
      message="What you earn and spend shows up here, day by day."
    >
      <Button label="Add a transaction" onPress={openNewTransaction} />
    </EmptyState>
  );

  return (
    <Screen
      kind="tab"
      title="Transactions"
      actions={<AddTransactionButton />}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <SearchBox
          label="Search notes or amounts"
          value={filter.query ?? ''}
          onChange={(query) => updateFilter({ query })}
        />
        <FilterBar filter={filter} onChange={updateFilter} />
      </View>
      <TransactionList
        ref={listRef}
        transactions={matches}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
    gap: spacing.gap,
  },
});
