import { findBalanceCheck, formatDate, hasBalance } from '@ebbwise/core';
import { router } from 'expo-router';

import { Figure, LinkButton, Text, Tile, useMoney } from '../../components';
import {
  selectBalance,
  useAppSelector,
  useLedger,
  useToday,
} from '../../store';

export function BalanceTile() {
  const money = useMoney();
  const ledger = useLedger();
  const today = useToday();
  const { balance } = useAppSelector(selectBalance);
  const check = findBalanceCheck(ledger);

  return (
    <Tile
      testID="balance-tile"
      title="Balance today"
      onPress={() => router.push('/outlook')}
      footer={
        <LinkButton
          label="Update balance"
          onPress={() => router.push('/balance')}
        />
      }
    >
      {hasBalance(ledger) ? (
        <Figure color={balance < 0 ? 'danger' : 'text'} testID="balance">
          {money.format(balance)}
        </Figure>
      ) : (
        <Text variant="heading">Not set yet</Text>
      )}
      <Text variant="caption" color="muted">
        {check
          ? `Checked ${formatDate(check.date, today)}`
          : 'Not checked against your bank'}
      </Text>
    </Tile>
  );
}
