import {
  addDays,
  type CalendarDate,
  CATEGORY_IDS,
  type Transaction,
} from '@ebbwise/core';

import type { SampleTransaction } from './build-sample';
import type { Persona, TransactionPattern } from './personas';
import type { Random } from './random';

/** Generates the past year of a persona's transactions. */
export function generateYear(
  { incomes, expenses }: Persona,
  today: CalendarDate,
  random: Random,
): SampleTransaction[] {
  const expandPattern = (
    pattern: TransactionPattern,
    kind: Transaction['kind'],
  ) => {
    const {
      notes,
      gapDays,
      amount,
      amountStep = 1,
      lastDaysAgo = gapDays[0],
      categoryId,
    } = pattern;
    const transactions: SampleTransaction[] = [];
    for (
      let daysAgo = lastDaysAgo;
      daysAgo <= 365;
      daysAgo += random.getInteger(...gapDays)
    ) {
      transactions.push({
        kind,
        amount:
          Math.round(random.getInteger(...amount) / amountStep) * amountStep,
        date: addDays(today, -daysAgo),
        tag:
          pattern.tag ??
          (kind === 'income' || categoryId ? 'business' : 'personal'),
        categoryId,
        note: random.pickItem(notes),
      });
    }
    return transactions;
  };
  return [
    ...incomes.flatMap((pattern) => expandPattern(pattern, 'income')),
    ...expenses.flatMap((pattern) => expandPattern(pattern, 'expense')),
  ];
}

/** The note of the oldest transaction of a decade, and of no other. */
export const UNIQUE_NOTE = 'Needle';

/** Generates `size` transactions spread over the past ten years, a tenth of them income. */
export function generateDecade(
  size: number,
  today: CalendarDate,
  random: Random,
): SampleTransaction[] {
  return Array.from({ length: size }, (_, index): SampleTransaction => {
    const date = addDays(
      today,
      -Math.floor((3650 * (size - 1 - index)) / size),
    );
    if (index > 0 && random.getInteger(1, 10) === 1) {
      const note = `Client ${random.getInteger(1, 40)}`;
      return {
        kind: 'income',
        tag: 'business',
        date,
        amount: random.getInteger(400_00, 3600_00),
        note,
      };
    }
    return {
      kind: 'expense',
      tag: random.pickItem(['business', 'personal', 'personal']),
      categoryId: random.pickItem(CATEGORY_IDS),
      date,
      amount: random.getInteger(3_00, 120_00),
      note: index === 0 ? UNIQUE_NOTE : `Shop ${random.getInteger(1, 300)}`,
    };
  });
}
