import { type CalendarDate, type Cents, formatDate } from '@ebbwise/core';

import { ListRow, type ListRowProps, useMoney } from '../../components';
import { useToday } from '../../store';

interface DatedRowProps extends Partial<ListRowProps> {
  description: string;
  date: CalendarDate;
  amount: Cents;
}

/** One row of a statement. */
export function DatedRow({
  description,
  date,
  amount,
  ...rowProps
}: DatedRowProps) {
  const money = useMoney();
  const today = useToday();
  return (
    <ListRow
      title={description || 'No description'}
      subtitle={formatDate(date, today)}
      value={money.formatSigned(amount)}
      valueColor={amount > 0 ? 'good' : 'text'}
      {...rowProps}
    />
  );
}
