import { signedAmountInputSchema } from '@ebbwise/core';
import { z } from 'zod';

export const balanceFormSchema = z.object({
  statedCash: signedAmountInputSchema,
  areSavingsElsewhere: z.boolean(),
  receivedIncomeIds: z.array(z.string()),
  paidOccurrenceIds: z.array(z.string()),
  pendingOccurrenceIds: z.array(z.string()),
});

export type BalanceFormValues = z.input<typeof balanceFormSchema>;
