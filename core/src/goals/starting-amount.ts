import { findBalanceCheck } from '../balance/balance';
import { isIncludedInCheck } from '../balance/balance-check';
import { type Change, mergeChanges, type Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import {
  findStartingTransfer,
  getStartingTransferId,
  type GoalInput,
} from './goal-input';
import type { GoalTransfer } from './goal-records';

/** A later balance check has absorbed the cash that `transfer` added, so it absorbs an edit too. */
function correctBalanceCheck(
  ledger: Ledger,
  transfer: GoalTransfer,
  addedCash: Cents,
): Change {
  const check = findBalanceCheck(ledger);
  const difference = addedCash - (transfer.addsCash ? transfer.amount : 0);
  return check && isIncludedInCheck(check, transfer) && difference !== 0
    ? { put: [{ ...check, cash: check.cash + difference }] }
    : {};
}

export const saveStartingAmount: Rule<GoalInput> = (
  ledger,
  input,
  { today, now },
) => {
  const existing = findStartingTransfer(ledger, input.id);
  const amount = input.startingAmount;
  const addsCash = !input.isStartingAmountInBalance;
  if (amount === existing?.amount && addsCash === existing.addsCash) return {};

  const transfer = {
    type: 'goalTransfer',
    id: getStartingTransferId(input.id),
    goalId: input.id,
    kind: 'startingAmount',
    amount,
    target: Math.max(amount, input.target),
    addsCash,
    date: existing?.date ?? today,
    postedAt: existing?.postedAt ?? now,
  } as const;
  if (!existing) return amount > 0 ? { put: [transfer] } : {};
  return mergeChanges([
    amount > 0 ? { put: [transfer] } : { remove: [existing] },
    correctBalanceCheck(ledger, existing, addsCash ? amount : 0),
  ]);
};
