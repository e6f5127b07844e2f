import {
  DEFAULT_SETTINGS,
  formatAmountInput,
  formatRateInput,
} from '@ebbwise/core';
import { FormProvider } from 'react-hook-form';

import { useSchemaForm } from '../../components';
import { useToday } from '../../store';
import { StackLayout } from '../navigation';
import { toPayFormValues } from '../settings';
import { getDeviceCurrency } from './currencies';
import { onboardingSchema } from './onboarding-form';

/** The steps are routes over one form, so that Back keeps the answers. */
export function OnboardingLayout() {
  const form = useSchemaForm(
    onboardingSchema,
    {
      ...toPayFormValues(DEFAULT_SETTINGS, useToday()),
      reserveRate: formatRateInput(DEFAULT_SETTINGS.reserveRate),
      currency: getDeviceCurrency(),
      tightThreshold: formatAmountInput(DEFAULT_SETTINGS.tightThreshold),
      startingCash: '',
    },
    // Steps validate before the form is submitted, so errors must clear before then too.
    'onChange',
  );
  return (
    <FormProvider {...form}>
      <StackLayout />
    </FormProvider>
  );
}
