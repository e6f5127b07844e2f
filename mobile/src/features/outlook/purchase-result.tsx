import {
  ALERT_WINDOW_DAYS,
  type assessPurchase,
  type Outlook,
} from '@ebbwise/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner, Card, useMoney } from '../../components';
import { BalanceChart } from './balance-chart';
import { formatDailyBalance, formatOnDate } from './outlook-labels';

interface PurchaseResultProps {
  outlook: Outlook;
  assessment: ReturnType<typeof assessPurchase>;
}

export function PurchaseVerdict({
  outlook: { today },
  assessment: { isAffordable, lowestDay, earliestDate },
}: PurchaseResultProps) {
  const lowestBalance = formatDailyBalance(lowestDay, today, useMoney());
  const alternative = earliestDate
    ? `It would fit ${formatOnDate(earliestDate, today)}.`
    : 'No later day on your calendar has room for it yet.';

  return isAffordable ? (
    <Banner
      tone="good"
      icon={CircleCheck}
      title="Yes, it fits"
      message={`In the ${ALERT_WINDOW_DAYS} days after it, your lowest balance is ${lowestBalance}.`}
    />
  ) : (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title="Money would be tight"
      message={`You’d be down to ${lowestBalance}. ${alternative}`}
    />
  );
}

export function PurchaseChartCard({
  outlook,
  assessment: { days, lowestDay },
}: PurchaseResultProps) {
  return (
    <Card>
      <BalanceChart
        days={days}
        comparison={{
          label: 'Without it',
          days: outlook.days.slice(0, days.length),
        }}
        threshold={outlook.threshold}
        markedDay={lowestDay}
      />
    </Card>
  );
}
