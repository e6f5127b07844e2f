import {
  formatDate,
  getSignedAmount,
  isLateIncome,
  TAG_LABELS,
  type Transaction,
} from '@ebbwise/core';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';

import { ListRow, type ListRowProps, useMoney } from '../../components';
import { useToday } from '../../store';
import { findExpenseIcon } from '../categories';
import {
  getTransactionDetail,
  getTransactionTitle,
} from './transaction-labels';

function getAppearance(
  transaction: Transaction,
): Pick<ListRowProps, 'icon' | 'tone' | 'valueColor'> {
  const {
    kind,
    source,
    isExpected,
    isRefund,
    tag,
    categoryId,
    note,
    billLink,
  } = transaction;
  if (isExpected) return { icon: Clock, tone: 'caution', valueColor: 'muted' };
  if (kind === 'income') {
    return {
      icon: source === 'invoice' ? FileCheck : ArrowDownLeft,
      tone: 'good',
      valueColor: 'good',
    };
  }
  return {
    icon: findExpenseIcon(categoryId, note) ?? (billLink ? Repeat : Receipt),
    tone: tag === 'business' ? 'action' : 'neutral',
    valueColor: isRefund ? 'good' : 'text',
  };
}

interface TransactionRowProps extends Partial<ListRowProps> {
  transaction: Transaction;
  /** Shows the date in place of the tag, for lists without day headings. */
  showsDate?: boolean;
}

export function TransactionRow({
  transaction,
  showsDate,
  ...rowProps
}: TransactionRowProps) {
  const money = useMoney();
  const today = useToday();
  const { id, date, tag } = transaction;
  const context = showsDate ? formatDate(date, today) : TAG_LABELS[tag];
  const detail = getTransactionDetail(transaction, today, money);

  return (
    <ListRow
      testID="transaction-row"
      title={getTransactionTitle(transaction)}
      subtitle={detail ? `${context} · ${detail}` : context}
      subtitleColor={isLateIncome(transaction, today) ? 'caution' : 'muted'}
      value={money.formatSigned(getSignedAmount(transaction))}
      onPress={() =>
        router.push({ pathname: '/transaction/[id]', params: { id } })
      }
      {...getAppearance(transaction)}
      {...rowProps}
    />
  );
}
