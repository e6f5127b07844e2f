import type { CalendarDate } from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import { RowGroup, SwitchRow } from '../../../components';
import { useToday } from '../../../store';
import { useTransactionForm } from './use-transaction-form';

export function ReceivedField({
  expectedDate,
}: {
  expectedDate: CalendarDate;
}) {
  const today = useToday();
  const { control, setValue } = useTransactionForm();
  const [isExpected, date] = useWatch({
    control,
    name: ['isExpected', 'date'],
  });

  const setReceived = (isReceived: boolean) => {
    setValue('isExpected', !isReceived, { shouldDirty: true });
    setValue('date', isReceived ? today : expectedDate, { shouldDirty: true });
  };

  return (
    <RowGroup>
      <SwitchRow
        title="Received"
        subtitle="Turn on when the money arrives."
        isOn={!isExpected && date <= today}
        onChange={setReceived}
      />
    </RowGroup>
  );
}
