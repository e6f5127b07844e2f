import {
  findBalanceCheck,
  formatDate,
  formatQuarter,
  isIncludedInCheck,
  listUnrecordedQuarters,
  type Transaction,
} from '@ebbwise/core';
import { compact } from 'es-toolkit/array';
import Info from 'lucide-react-native/icons/info';
import { useWatch } from 'react-hook-form';

import { Banner, LinkButton } from '../../../components';
import { useLedger, useToday } from '../../../store';
import { openPaymentForm } from '../../quarters';
import { useTransactionForm } from './use-transaction-form';

/** Explains why an entry from before the balance check does not move the cash. */
export function BackdatedNotice({ existing }: { existing?: Transaction }) {
  const ledger = useLedger();
  const check = findBalanceCheck(ledger);
  const today = useToday();
  const { control } = useTransactionForm();
  const [kind, tag, date, isExpected] = useWatch({
    control,
    name: ['kind', 'tag', 'date', 'isExpected'],
  });
  const postedAt =
    existing && !existing.isExpected ? existing.postedAt : Infinity;
  if (!check || isExpected || !isIncludedInCheck(check, { date, postedAt }))
    return null;

  const hasReserve = kind === 'income' && tag === 'business';
  const quarterKeys = hasReserve
    ? listUnrecordedQuarters(ledger, date, today)
    : [];
  const canRecordPayment = quarterKeys.length > 0;
  const sentences = compact([
    `This is part of the amount you entered on ${formatDate(check.date, today)}, so it isn’t counted again.`,
    hasReserve && 'Its tax reserve is still held, out of the money you have.',
    canRecordPayment &&
      'If you’ve already paid that tax, record the payment to free it.',
  ]);
  return (
    <Banner
      tone="action"
      icon={Info}
      title="Already in your balance"
      message={sentences.join(' ')}
      actions={
        canRecordPayment &&
        quarterKeys.map((key) => (
          <LinkButton
            key={key.quarter}
            label={`Record ${formatQuarter(key)}`}
            onPress={() => openPaymentForm(key)}
          />
        ))
      }
    />
  );
}
