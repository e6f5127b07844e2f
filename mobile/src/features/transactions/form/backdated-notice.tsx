import {
  findBalanceCheck,
  formatDate,
  isIncludedInCheck,
  type Transaction,
} from '@ebbwise/core';
import Info from 'lucide-react-native/icons/info';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components';
import { useLedger, useToday } from '../../../store';
import { useTransactionForm } from './use-transaction-form';

/** Explains why an entry from before the balance check does not move the cash. */
export function BackdatedNotice({ existing }: { existing?: Transaction }) {
  const check = findBalanceCheck(useLedger());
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

  const reserveNote =
    kind === 'income' && tag === 'business'
      ? ' Its tax reserve is still held, out of the money you have.'
      : '';
  return (
    <Banner
      tone="action"
      icon={Info}
      title="Already in your balance"
      message={`This is part of the amount you entered on ${formatDate(check.date, today)}, so it isn’t counted again.${reserveNote}`}
    />
  );
}
