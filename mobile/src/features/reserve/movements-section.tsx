import {
  deleteReserveAdjustment,
  formatDate,
  formatRate,
  getPaymentTotal,
  getYearRange,
  type MoneyFormatter,
  type ReserveMovement,
} from '@ebbwise/core';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import {
  ConfirmSheet,
  EmptyCard,
  type IconSource,
  ListRow,
  PagedRows,
  Section,
  useMoney,
} from '../../components';
import { openPaymentForm } from '../quarters';
import { useCommit } from '../saving';
import { describeSettlement, openSettlement } from './settlement-links';

function describeMovement(
  { event }: ReserveMovement,
  money: MoneyFormatter,
): { icon: IconSource; title: string; detail: string } {
  switch (event.type) {
    case 'transaction':
      return {
        icon: ArrowDownLeft,
        title: event.note || 'Income',
        detail: `${formatRate(event.reserveRate)} of ${money.formatShort(event.amount)}`,
      };
    case 'reserveAdjustment':
      return event.amount > 0
        ? { icon: Plus, title: 'Added', detail: 'From your balance' }
        : { icon: Minus, title: 'Released', detail: 'To your balance' };
    case 'taxPayment':
      return {
        icon: Landmark,
        title: `Q${event.quarter} estimated tax`,
        detail: `${money.formatShort(getPaymentTotal(event))} paid`,
      };
    case 'taxSettlement':
      return {
        icon: CircleCheck,
        title: 'Year settled',
        detail: describeSettlement(event, money),
      };
  }
}

function MovementRow({ movement }: { movement: ReserveMovement }) {
  const commit = useCommit();
  const money = useMoney();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { event, date, taxYear, amount } = movement;
  const { icon, title, detail } = describeMovement(movement, money);

  const openEvent = () => {
    if (event.type === 'transaction')
      router.push({ pathname: '/transaction/[id]', params: { id: event.id } });
    else if (event.type === 'taxPayment') openPaymentForm(event, event.id);
    else if (event.type === 'taxSettlement') openSettlement(taxYear);
    else setIsConfirmingDelete(true);
  };

  return (
    <>
      <ListRow
        testID="movement-row"
        icon={icon}
        tone={amount > 0 ? 'tax' : 'neutral'}
        title={title}
        subtitle={`${formatDate(date, getYearRange(taxYear).start)} · ${detail}`}
        value={money.formatSigned(amount)}
        valueColor={amount > 0 ? 'tax' : 'text'}
        onPress={openEvent}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this entry?"
          message="Your reserve and balance will be worked out without it."
          confirmLabel="Delete"
          onConfirm={() =>
            commit(deleteReserveAdjustment, event.id, {
              undoMessage: 'Entry deleted',
            })
          }
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

/** `movements` is oldest first, and is shown newest first. */
export function MovementsSection({
  movements,
}: {
  movements: readonly ReserveMovement[];
}) {
  return (
    <Section title="History">
      {movements.length === 0 ? (
        <EmptyCard>
          Nothing here yet. What each business payment sets aside, and each tax
          payment, shows up here.
        </EmptyCard>
      ) : (
        <PagedRows
          items={[...movements].reverse()}
          renderRow={(movement) => (
            <MovementRow key={movement.event.id} movement={movement} />
          )}
        />
      )}
    </Section>
  );
}
