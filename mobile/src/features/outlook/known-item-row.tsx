import {
  type CalendarDate,
  type CashFlowItem,
  formatDate,
  getQuarterId,
  isOverdue,
  type KnownItem,
  TAG_LABELS,
} from '@ebbwise/core';
import { type Href, router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Landmark from 'lucide-react-native/icons/landmark';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import {
  type IconSource,
  ListRow,
  preventWrapping,
  useMoney,
} from '../../components';
import { useSettings, useToday } from '../../store';
import type { Tone } from '../../theme';
import { OccurrenceSheet } from '../bills';
import { findExpenseIcon } from '../categories';

interface ItemAppearance {
  icon: IconSource;
  tone?: Tone;
  detail: string;
  /** Absent for a bill, which opens its actions in a sheet. */
  href?: Href;
}

function getAppearance(item: KnownItem, today: CalendarDate): ItemAppearance {
  switch (item.kind) {
    case 'bill': {
      const { categoryId, dueDate, isAutopay, tag } = item.occurrence;
      return {
        icon: findExpenseIcon(categoryId, item.name) ?? Repeat,
        detail: isOverdue(item.occurrence, today)
          ? `Overdue since ${formatDate(dueDate, today)}`
          : `${isAutopay ? 'Autopay' : 'Bill'} · ${TAG_LABELS[tag]}`,
      };
    }
    case 'expense':
      return {
        icon:
          findExpenseIcon(item.transaction.categoryId, item.name) ?? Receipt,
        detail: `Planned · ${TAG_LABELS[item.transaction.tag]}`,
        href: { pathname: '/transaction/[id]', params: { id: item.id } },
      };
    case 'income':
      return {
        icon: ArrowDownLeft,
        tone: 'good',
        detail:
          item.transaction.reserveAmount > 0
            ? 'Expected, after tax reserve'
            : 'Expected',
        href: { pathname: '/transaction/[id]', params: { id: item.id } },
      };
    case 'scheduledPay':
      return {
        icon: ArrowDownLeft,
        tone: 'good',
        detail: 'Scheduled, after any tax reserve',
        href: '/settings/pay',
      };
    case 'taxPayment':
      return {
        icon: Landmark,
        tone: 'tax',
        detail: 'The part your reserve doesn’t cover',
        href: `/quarter/${getQuarterId(item.key)}`,
      };
    case 'taxReturn':
      return {
        icon: Landmark,
        tone: 'tax',
        detail: 'Estimated, beyond your reserve',
        href: { pathname: '/reserve', params: { year: item.taxYear } },
      };
  }
}

interface KnownItemRowProps {
  item: CashFlowItem;
  /** Shows the date and the balance that the item leaves, for lists of several days. */
  showsDate: boolean;
}

export function KnownItemRow({ item, showsDate }: KnownItemRowProps) {
  const money = useMoney();
  const today = useToday();
  const { tightThreshold } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, tone, detail, href } = getAppearance(item, today);
  const { name, date, amount, balanceAfter } = item;

  return (
    <>
      <ListRow
        testID="known-item-row"
        icon={icon}
        tone={tone ?? (balanceAfter < tightThreshold ? 'danger' : 'neutral')}
        title={name}
        subtitle={
          showsDate
            ? `${formatDate(date, today)} · leaves ${preventWrapping(money.formatRounded(balanceAfter))}`
            : detail
        }
        value={money.formatSigned(amount)}
        valueColor={amount > 0 ? 'good' : 'text'}
        onPress={() => (href ? router.push(href) : setIsSheetOpen(true))}
      />
      {isSheetOpen && item.kind === 'bill' && (
        <OccurrenceSheet
          occurrence={item.occurrence}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
