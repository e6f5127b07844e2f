import type { PeriodSummary } from '@ebbwise/core';

const DEDUCTIONS = [
  { key: 'bills', label: 'Bills due', color: 'deepBills' },
  { key: 'reserve', label: 'Tax reserve', color: 'deepReserve' },
  { key: 'goals', label: 'Goals', color: 'deepGoals' },
] as const;

/** Returns the terms that the leftover formula subtracts from income, in display order. */
export function listDeductions(summary: PeriodSummary) {
  return DEDUCTIONS.map((deduction) => ({
    ...deduction,
    amount: summary[deduction.key],
  }));
}
