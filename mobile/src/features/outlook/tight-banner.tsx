import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner, useMoney } from '../../components';
import { useAppSelector, useToday } from '../../store';
import { formatBalance, formatOnDate } from './outlook-labels';
import { selectTightAlert } from './selectors';

export function TightBanner() {
  const money = useMoney();
  const today = useToday();
  const alert = useAppSelector(selectTightAlert);
  if (!alert) return null;

  const balance = formatBalance(alert.balance, money);
  return (
    <Banner
      testID="tight-banner"
      tone="danger"
      icon={TriangleAlert}
      title={
        alert.date === today
          ? 'Money is tight today'
          : `Money gets tight ${formatOnDate(alert.date, today)}`
      }
      message={
        alert.balance < 0
          ? `Balance down to ${balance}`
          : `Down to ${balance}, under your ${money.formatShort(alert.threshold)} threshold`
      }
      onPress={() => router.push('/outlook')}
    />
  );
}
