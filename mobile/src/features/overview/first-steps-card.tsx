import { listIncomes } from '@ebbwise/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Card, HeadingRow, Text } from '../../components';
import { useAppSelector, useLedger } from '../../store';
import { ImportButton } from '../statement-import';
import { openNewTransaction } from '../transactions';
import { selectScheduledPay } from './selectors';

/** Someone who has logged this many transactions without a bill has none to add. */
const BILL_PROMPT_TRANSACTION_LIMIT = 5;

export function FirstStepsCard() {
  const { transactions, bills } = useLedger();
  const scheduledPay = useAppSelector(selectScheduledPay);
  const needsIncome = listIncomes(transactions).length === 0;
  const needsBill =
    bills.length === 0 && transactions.length < BILL_PROMPT_TRANSACTION_LIMIT;
  if (!needsIncome && !needsBill) return null;

  return (
    <Card>
      <HeadingRow
        title={
          needsIncome ? 'Let’s find your leftover' : 'Now add what you owe'
        }
      />
      <Text color="muted" style={styles.message}>
        {needsIncome
          ? 'Log a payment and your regular bills. Ebbwise sets the tax aside and shows what’s left.'
          : 'With rent, insurance and subscriptions in, your leftover is a figure you can trust.'}
      </Text>
      {needsIncome && (
        <Button
          label="Add your first paycheck"
          onPress={() => openNewTransaction(scheduledPay?.current)}
        />
      )}
      <Button
        label="Add a bill"
        variant="secondary"
        onPress={() => router.push('/bills/new')}
      />
      <ImportButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -4, marginBottom: 4 },
});
