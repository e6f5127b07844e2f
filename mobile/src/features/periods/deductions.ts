import type { PeriodSummary } from '@ebbwise/core';

const DEDUCTIONS = [
  { key: 'bills', label: 'Bills due', color: 'heroBills' },
  { key: 'reserve', label: 'Tax reserve', color: 'heroReserve' },
  { key: 'goals', label: 'Goals', color: 'heroGoals' },
] as const;

/** Returns the terms that the leftover formula subtracts from income, in display order. */
export function listDeductions(summary: PeriodSummary) {
  return DEDUCTIONS.map((deduction) => ({
    ...deduction,
    amount: summary[deduction.key],
  }));
}
