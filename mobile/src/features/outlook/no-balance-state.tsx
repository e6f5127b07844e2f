import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';

import { Button, EmptyState } from '../../components';

export function NoBalanceState() {
  return (
    <EmptyState
      icon={Wallet}
      title="See tight days coming"
      message="Start with what you have and what you owe. Ebbwise works out your balance for each day ahead."
    >
      <Button
        label="Enter your balance"
        onPress={() => router.push('/balance')}
      />
      <Button
        label="Add a bill"
        variant="secondary"
        onPress={() => router.push('/bills/new')}
      />
    </EmptyState>
  );
}
