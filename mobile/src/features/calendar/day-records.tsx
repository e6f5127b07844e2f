import type { CashCalendarDay } from '@ebbwise/core';
import { identity } from 'es-toolkit/function';

import { PagedRows, Section } from '../../components';
import { OccurrenceRow } from '../bills';
import { TransactionRow } from '../transactions';

/** The bills and transactions that are already recorded on `day`. */
export function DayRecords({ day }: { day: CashCalendarDay }) {
  const rows = [
    ...day.recordedOccurrences.map((occurrence) => (
      <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
    )),
    ...day.recordedTransactions.map((transaction) => (
      <TransactionRow key={transaction.id} transaction={transaction} />
    )),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title={day.projection ? 'Already recorded' : 'On this day'}>
      <PagedRows items={rows} renderRow={identity} />
    </Section>
  );
}
