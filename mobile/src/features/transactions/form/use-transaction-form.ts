import type { transactionInputSchema } from '@ebbwise/core';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

export function useTransactionForm() {
  return useFormContext<z.input<typeof transactionInputSchema>>();
}
