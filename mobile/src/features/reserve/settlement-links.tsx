import {
  findYearToSettle,
  getYear,
  type MoneyFormatter,
  type ReserveYear,
  type TaxSettlement,
} from '@ebbwise/core';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';

import { Banner, ListRow, RowGroup, useMoney } from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';

const selectYearToSettle = createLedgerSelector(findYearToSettle);

export function openSettlement(year: number): void {
  router.push({ pathname: '/reserve/settle', params: { year } });
}

export function describeSettlement(
  { finalPayment, refund }: TaxSettlement,
  money: MoneyFormatter,
): string {
  if (refund > 0) return `${money.formatShort(refund)} refund`;
  return finalPayment > 0
    ? `${money.formatShort(finalPayment)} final payment`
    : 'Nothing more owed';
}

/** Shows whether an ended year is settled. It renders nothing for the current year. */
export function SettlementCard({
  year,
  reserve,
}: {
  year: number;
  reserve: ReserveYear;
}) {
  const money = useMoney();
  const today = useToday();
  const { isSettled, settlement } = reserve;
  if (year >= getYear(today)) return null;

  return (
    <RowGroup>
      {isSettled ? (
        <ListRow
          icon={CircleCheck}
          tone="good"
          title={`${year} is settled`}
          subtitle={
            settlement
              ? describeSettlement(settlement, money)
              : 'Its return was due before you started with Ebbwise.'
          }
          onPress={settlement && (() => openSettlement(year))}
        />
      ) : (
        <ListRow
          icon={FileCheck}
          tone="tax"
          title={`Settle ${year}`}
          subtitle="Once you’ve filed, record the final payment or refund and release the rest."
          onPress={() => openSettlement(year)}
        />
      )}
    </RowGroup>
  );
}

/** Asks about a year that still holds money after its filing deadline. */
export function SettlementBanner() {
  const money = useMoney();
  const unsettled = useAppSelector(selectYearToSettle);
  if (!unsettled) return null;
  return (
    <Banner
      tone="tax"
      icon={FileCheck}
      title={`Filed your ${unsettled.taxYear} return?`}
      message={`${money.formatShort(unsettled.held)} is still held for it. Settle the year to release what’s left.`}
      onPress={() => openSettlement(unsettled.taxYear)}
    />
  );
}
