import { memoizeByMonth } from '../collections';
import type { Transaction } from './transaction';

export const listIncomes = memoizeByMonth(
  (transactions: readonly Transaction[]) =>
    transactions.filter(({ kind }) => kind === 'income'),
);

export const listInvoiceIncomes = memoizeByMonth(
  (transactions: readonly Transaction[]) =>
    transactions.filter(
      ({ kind, source }) => source === 'invoice' && kind === 'income',
    ),
);
