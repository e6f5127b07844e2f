import type { Transaction } from '@ebbwise/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from '../../components';

export function openNewTransaction(
  prefill: Partial<
    Pick<Transaction, 'kind' | 'amount' | 'date' | 'tag' | 'goalId'>
  > = {},
): void {
  router.push({ pathname: '/transaction/new', params: prefill });
}

export function AddTransactionButton() {
  return (
    <IconButton
      label="Add transaction"
      icon={Plus}
      variant="primary"
      onPress={openNewTransaction}
    />
  );
}
