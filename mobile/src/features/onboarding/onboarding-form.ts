import {
  allowBlank,
  nonNegativeAmountInputSchema,
  type OnboardingInput,
  signedAmountInputSchema,
} from '@ebbwise/core';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { reserveRateFormSchema } from '../reserve';
import { payFormSchema } from '../settings';

export const onboardingSchema = z
  .object({
    ...payFormSchema.shape,
    ...reserveRateFormSchema.shape,
    currency: z.string(),
    tightThreshold: nonNegativeAmountInputSchema,
    startingCash: allowBlank(signedAmountInputSchema),
  })
  .transform(({ pay, startingCash, ...settings }): OnboardingInput => ({
    settings: { ...pay, ...settings },
    startingCash,
  }));

export function useOnboardingForm() {
  return useFormContext<
    z.input<typeof onboardingSchema>,
    unknown,
    OnboardingInput
  >();
}
