import {
  type CashCalendarDay,
  formatWeekdayDate,
  getBalance,
  type Outlook,
  type PayMode,
} from '@ebbwise/core';
import Plus from 'lucide-react-native/icons/plus';

import {
  Button,
  Card,
  Deferred,
  Footnote,
  HeadingRow,
  Pill,
  useMoney,
  ValueLine,
} from '../../components';
import { useLedger } from '../../store';
import { CashFlowRows } from '../outlook';
import { openNewTransaction } from '../transactions';
import { DayRecords } from './day-records';
import { STATUS_TONES, useStatusLabels } from './day-status';

const UNCOUNTED_PAY_NOTES: Record<PayMode, string> = {
  schedule:
    'This is a pay day. To count it, add the payment you expect, or set your usual pay in Settings.',
  manual:
    'Your next income is likely around this day. It isn’t sure enough to count in full, unless you add it as expected.',
};

interface DayDetailProps {
  day: CashCalendarDay;
  outlook: Outlook;
}

export function DayDetail({ day, outlook }: DayDetailProps) {
  const ledger = useLedger();
  const money = useMoney();
  const statusLabels = useStatusLabels();
  const { date, projection } = day;

  return (
    <>
      <Card testID="day-detail">
        <HeadingRow title={formatWeekdayDate(date, outlook.today)}>
          {projection && (
            <Pill
              label={statusLabels[projection.status]}
              tone={STATUS_TONES[projection.status]}
            />
          )}
        </HeadingRow>
        {projection ? (
          <CashFlowRows outlook={outlook} range={{ start: date, end: date }} />
        ) : (
          <ValueLine
            testID="end-balance"
            label="Balance at day end"
            value={money.format(getBalance(ledger, date).balance)}
          />
        )}
      </Card>
      {day.hasUncountedPay && (
        <Footnote>{UNCOUNTED_PAY_NOTES[ledger.settings.payMode]}</Footnote>
      )}
      <Deferred>
        <DayRecords key={date} day={day} />
        <Button
          variant="secondary"
          icon={Plus}
          label={
            date > outlook.today
              ? 'Add an expected payment'
              : 'Add a transaction'
          }
          onPress={() => openNewTransaction({ kind: 'income', date })}
        />
      </Deferred>
    </>
  );
}
