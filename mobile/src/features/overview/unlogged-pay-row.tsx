import { formatDate, listUnloggedPay } from '@ebbwise/core';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';

import { ListRow, RowGroup, useMoney } from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';
import { openNewTransaction } from '../transactions';

const selectUnloggedPay = createLedgerSelector(listUnloggedPay);

/** Opens the form with the usual pay filled in, from its pay date until it is logged. */
export function UnloggedPayRow() {
  const money = useMoney();
  const today = useToday();
  const [oldestPay] = useAppSelector(selectUnloggedPay);
  if (!oldestPay) return null;

  const { date, amount } = oldestPay;
  return (
    <RowGroup>
      <ListRow
        icon={ArrowDownLeft}
        tone="good"
        title={
          date === today
            ? 'Log today’s pay'
            : `Log your ${formatDate(date, today)} pay`
        }
        subtitle={`Usually ${money.formatShort(amount)} · Not in your leftover yet`}
        onPress={() => openNewTransaction(oldestPay)}
      />
    </RowGroup>
  );
}
