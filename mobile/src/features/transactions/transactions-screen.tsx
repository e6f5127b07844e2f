import {
  filterTransactions,
  sumCashFlow,
  type TransactionFilter,
} from '@ebbwise/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  formatCount,
  IconButton,
  LinkButton,
  Screen,
  SearchBox,
  useMoney,
  ValueLine,
} from '../../components';
import { selectTransactions, useAppSelector } from '../../store';
import { spacing, useWidthClass } from '../../theme';
import { BillsLink } from '../bills';
import { ImportButton, ImportIconButton } from '../statement-import';
import {
  AddTransactionButton,
  openNewTransaction,
} from './add-transaction-button';
import { FilterBar } from './filter-bar';
import { RetagBar } from './retag-bar';
import { TransactionList, type TransactionListRef } from './transaction-list';
import { SelectionContext, useSelection } from './use-selection';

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
  const selection = useSelection();
  const { selectedIds, setSelectedIds } = selection;
  // With large text, fixed controls and RetagBar would leave the list one row of height.
  const hasScrollingControls =
    useWidthClass() === 'stacked' && selectedIds !== null;

  const updateFilter = (changes: TransactionFilter) => {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const controls = (transactions.length > 0 || isFiltered) && (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchBox
            label="Search notes or amounts"
            value={filter.query ?? ''}
            onChange={(query) => updateFilter({ query })}
          />
        </View>
        {!selectedIds && transactions.length > 0 && (
          <IconButton
            label="Select transactions"
            icon={ListChecks}
            onPress={() => setSelectedIds(new Set())}
          />
        )}
      </View>
      <FilterBar filter={filter} onChange={updateFilter} />
    </View>
  );
  const header = (
    <>
      {hasScrollingControls && (
        <View style={styles.scrollingControls}>{controls}</View>
      )}
      {isFiltered && matches.length > 0 && (
        <Card>
          <ValueLine
            label={formatCount(matches.length, 'transaction')}
            value={money.formatSigned(sumCashFlow(matches))}
            testID="filter-total"
          />
        </Card>
      )}
      {!isFiltered && !selectedIds && <BillsLink />}
    </>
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
      <ImportButton />
    </EmptyState>
  );
  const actions = selectedIds ? (
    <>
      <LinkButton
        label="Select all"
        onPress={() => setSelectedIds(new Set(matches.map(({ id }) => id)))}
      />
      <IconButton
        label="Stop selecting"
        icon={X}
        onPress={() => setSelectedIds(null)}
      />
    </>
  ) : (
    <>
      <ImportIconButton />
      <AddTransactionButton />
    </>
  );

  return (
    <Screen
      kind="tab"
      title={
        selectedIds
          ? formatCount(selectedIds.size, 'selected', 'selected')
          : 'Transactions'
      }
      actions={actions}
      footer={
        selectedIds && (
          <RetagBar
            transactions={transactions.filter(({ id }) => selectedIds.has(id))}
            onSaved={() => setSelectedIds(null)}
          />
        )
      }
      isScrollable={false}
    >
      {!hasScrollingControls && controls}
      <SelectionContext value={selection}>
        <TransactionList
          ref={listRef}
          transactions={matches}
          header={header}
          emptyState={emptyState}
        />
      </SelectionContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
    gap: spacing.gap,
  },
  // Cancels the list's padding, since the controls have their own.
  scrollingControls: { marginHorizontal: -spacing.margin },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  search: { flex: 1 },
});
