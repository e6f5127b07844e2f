import {
  ALERT_WINDOW_DAYS,
  assessPurchase,
  type Outlook,
  type Purchase,
} from '@ebbwise/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Banner, Card, useMoney } from '../../components';
import { BalanceChart } from './balance-chart';
import { formatDailyBalance, formatOnDate } from './outlook-labels';

interface PurchaseResultProps {
  outlook: Outlook;
  purchase: Purchase;
}

export function PurchaseResult({ outlook, purchase }: PurchaseResultProps) {
  const money = useMoney();
  const { today, threshold } = outlook;
  const { isAffordable, days, lowestDay, earliestDate } = assessPurchase(
    outlook,
    purchase,
  );
  const lowestBalance = formatDailyBalance(lowestDay, today, money);
  const alternative = earliestDate
    ? `It would fit ${formatOnDate(earliestDate, today)}.`
    : 'No later day on your calendar has room for it yet.';

  return (
    <>
      <View aria-live="polite" testID="purchase-result">
        {isAffordable ? (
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
        )}
      </View>
      <Card>
        <BalanceChart
          days={days}
          comparison={{
            label: 'Without it',
            days: outlook.days.slice(0, days.length),
          }}
          threshold={threshold}
          markedDay={lowestDay}
        />
      </Card>
    </>
  );
}
