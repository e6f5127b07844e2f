import {
  addDays,
  formatDate,
  isLateIncome,
  listIncomes,
  listUnloggedPay,
} from '@ebbwise/core';
import Clock from 'lucide-react-native/icons/clock';

import {
  Footnote,
  ListRow,
  RowGroup,
  Section,
  useMoney,
} from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';
import { openNewTransaction, TransactionRow } from '../transactions';

const selectLateIncomes = createLedgerSelector(({ transactions }, today) =>
  listIncomes(transactions).filter((income) => isLateIncome(income, today)),
);
const selectUnloggedPay = createLedgerSelector((ledger, today) =>
  listUnloggedPay(ledger, addDays(today, -1)),
);

export function UncountedIncomeSection() {
  const money = useMoney();
  const today = useToday();
  const lateIncomes = useAppSelector(selectLateIncomes);
  const unloggedPay = useAppSelector(selectUnloggedPay);
  if (lateIncomes.length + unloggedPay.length === 0) return null;

  return (
    <Section title="Late, so not counted">
      <RowGroup>
        {unloggedPay.map((pay) => (
          <ListRow
            key={pay.date}
            icon={Clock}
            tone="caution"
            title="Usual pay"
            subtitle={`${formatDate(pay.date, today)} · Not logged yet`}
            value={money.formatSigned(pay.amount)}
            valueColor="muted"
            onPress={() => openNewTransaction({ kind: 'income', ...pay })}
          />
        ))}
        {lateIncomes.map((income) => (
          <TransactionRow key={income.id} transaction={income} showsDate />
        ))}
      </RowGroup>
      <Footnote>
        Tap a payment to say that it arrived, or to give it a new date.
      </Footnote>
    </Section>
  );
}
