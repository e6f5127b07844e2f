import {
  findBalanceCheck,
  formatDate,
  isBalanceCheckStale,
} from '@ebbwise/core';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Banner } from '../../components';
import { useLedger, useToday } from '../../store';

export function StaleBalanceBanner() {
  const ledger = useLedger();
  const today = useToday();
  if (!isBalanceCheckStale(ledger, today)) return null;

  const check = findBalanceCheck(ledger);
  return (
    <Banner
      tone="action"
      icon={RefreshCw}
      title="Update your balance"
      message={
        check
          ? `You last checked it on ${formatDate(check.date, today)}. Everything here builds on it.`
          : 'These figures start from zero until you enter what your accounts hold.'
      }
      onPress={() => router.push('/balance')}
    />
  );
}
