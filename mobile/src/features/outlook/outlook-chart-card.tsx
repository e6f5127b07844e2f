import {
  addDays,
  type DailyBalance,
  getLaterDate,
  type Outlook,
  projectLatePayment,
  sliceByDate,
} from '@ebbwise/core';

import { Card, Divider, Text, useMoney } from '../../components';
import { BalanceChart } from './balance-chart';
import { formatDailyBalance, formatOnDate } from './outlook-labels';

const MIN_CHART_DAYS = 22;

interface OutlookChartCardProps {
  outlook: Outlook;
  markedDay: DailyBalance;
}

export function OutlookChartCard({
  outlook,
  markedDay,
}: OutlookChartCardProps) {
  const money = useMoney();
  const { today, threshold } = outlook;
  const late = projectLatePayment(outlook);
  const end = getLaterDate(
    addDays(today, MIN_CHART_DAYS),
    late?.delayedDate ?? today,
  );

  return (
    <Card>
      <BalanceChart
        days={sliceByDate(outlook.days, { end })}
        comparison={
          late
            ? { label: 'If it’s late', days: sliceByDate(late.days, { end }) }
            : undefined
        }
        threshold={threshold}
        markedDay={markedDay}
      />
      {late && (
        <>
          <Divider />
          <Text
            variant="caption"
            color={late.isTight ? 'caution' : 'muted'}
            testID="late-payment-note"
          >
            {late.paymentDate
              ? `If the payment expected ${formatOnDate(late.paymentDate, today)} is a week late`
              : 'If your income runs a week late'}
            , you’re down to {formatDailyBalance(late.lowestDay, today, money)}.
          </Text>
        </>
      )}
    </Card>
  );
}
