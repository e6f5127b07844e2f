import {
  type CalendarDate,
  deleteTransaction,
  formatWeekdayDate,
  getRelativeDayName,
  type Transaction,
} from '@ebbwise/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  type Ref,
  use,
  useMemo,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { type ListRowProps, SwipeableCardRow, Text } from '../../components';
import { useToday } from '../../store';
import { spacing } from '../../theme';
import { useCommit } from '../saving';
import { getTransactionTitle } from './transaction-labels';
import { TransactionRow } from './transaction-row';
import { SelectionContext } from './use-selection';

/** FlashList lays out every item that it is given, so it gets them in growing pages. */
const INITIAL_ROW_LIMIT = 100;
const DRAW_DISTANCE = 250;

/** By default the first screenful is measured two rows at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

/** A date is the heading of the transactions that follow it. */
type ListItem = CalendarDate | Transaction;

export type TransactionListRef = FlashListRef<ListItem>;

function insertDayHeadings(transactions: readonly Transaction[]): ListItem[] {
  const items: ListItem[] = [];
  let currentDate = '';
  for (const transaction of transactions) {
    if (transaction.date !== currentDate) items.push(transaction.date);
    items.push(transaction);
    currentDate = transaction.date;
  }
  return items;
}

const getItemKey = (item: ListItem) =>
  typeof item === 'string' ? item : item.id;
const getItemType = (item: ListItem) => typeof item;

function DayHeading({ date }: { date: CalendarDate }) {
  const today = useToday();
  return (
    <Text
      variant="captionStrong"
      color="muted"
      role="heading"
      aria-level={2}
      style={styles.dayHeading}
    >
      {getRelativeDayName(date, today) ?? formatWeekdayDate(date, today)}
    </Text>
  );
}

/** A long press starts a selection, during which a row is a checkbox. */
function useSelectionProps(id: string): Partial<ListRowProps> {
  const selection = use(SelectionContext);
  if (!selection) return {};
  const toggleRow = () => selection.toggleId(id);
  if (!selection.selectedIds) return { onLongPress: toggleRow };
  return {
    role: 'checkbox',
    isChecked: selection.selectedIds.has(id),
    onPress: toggleRow,
    // Without a handler, releasing the long press that began the selection would count as a press.
    onLongPress: toggleRow,
  };
}

interface DayRowProps {
  transaction: Transaction;
  isFirst: boolean;
  isLast: boolean;
}

const DayRow = memo(function DayRow({
  transaction,
  isFirst,
  isLast,
}: DayRowProps) {
  const commit = useCommit();
  const selectionProps = useSelectionProps(transaction.id);
  const undoMessage = `${getTransactionTitle(transaction)} deleted`;
  return (
    <SwipeableCardRow
      isFirst={isFirst}
      isLast={isLast}
      onDelete={() =>
        commit(deleteTransaction, transaction.id, { undoMessage })
      }
    >
      {(isSwiping) => (
        <TransactionRow
          transaction={transaction}
          disabled={isSwiping}
          {...selectionProps}
        />
      )}
    </SwipeableCardRow>
  );
});

interface TransactionListProps {
  /** Newest first. */
  transactions: readonly Transaction[];
  header?: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<TransactionListRef>;
}

export function TransactionList({
  transactions,
  header,
  emptyState,
  ref,
}: TransactionListProps) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const items = useMemo(
    () => insertDayHeadings(transactions.slice(0, rowLimit)),
    [transactions, rowLimit],
  );
  const extendList = () => {
    if (rowLimit < transactions.length) setRowLimit(rowLimit * 2);
  };
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <DayHeading date={item} />
        ) : (
          <DayRow
            transaction={item}
            isFirst={typeof items[index - 1] !== 'object'}
            isLast={typeof items[index + 1] !== 'object'}
          />
        )
      }
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      onEndReached={extendList}
      onEndReachedThreshold={4}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // Anchoring would scroll a new top row, or a new filter's results, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="transaction-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
  dayHeading: { paddingTop: 16, paddingBottom: 8, paddingLeft: 2 },
});
