import { completeOnboarding } from '@ebbwise/core';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  CurrencyContext,
  Footnote,
  RowGroup,
  SelectField,
  useSubmit,
} from '../../components';
import { OverdrawnField } from '../balance';
import { ReserveRateFields } from '../reserve';
import { useCommit } from '../saving';
import { PayFields } from '../settings';
import { listCurrencyOptions } from './currencies';
import { useOnboardingForm } from './onboarding-form';
import { StepScreen } from './step-screen';

export function PayStep() {
  const { trigger } = useOnboardingForm();
  return (
    <StepScreen
      stepNumber={1}
      question="How do you get paid?"
      reason="This sets your pay periods: the stretch that each payment has to cover."
      onContinue={async () => {
        if (await trigger('pay', { shouldFocus: true }))
          router.navigate('/onboarding/tax');
      }}
    >
      <PayFields />
    </StepScreen>
  );
}

export function TaxStep() {
  const { trigger } = useOnboardingForm();
  return (
    <StepScreen
      stepNumber={2}
      question="How much for tax?"
      reason="This share of each business payment is set aside, so it never looks like money you can spend."
      onContinue={async () => {
        if (await trigger('reserveRate', { shouldFocus: true }))
          router.navigate('/onboarding/cash');
      }}
    >
      <ReserveRateFields />
      <Footnote>
        Not sure? 25% is a common start for US freelancers. You can change it
        any time.
      </Footnote>
    </StepScreen>
  );
}

export function CashStep() {
  const commit = useCommit();
  const form = useOnboardingForm();
  const { control } = form;
  const [currency, startingCash] = useWatch({
    control,
    name: ['currency', 'startingCash'],
  });
  // The root layout leaves onboarding as soon as it is saved.
  const submit = useSubmit({
    form,
    onSubmit: (input) => commit(completeOnboarding, input),
  });

  return (
    <CurrencyContext value={currency}>
      <StepScreen
        stepNumber={3}
        question="What do you have now?"
        reason="With a starting point, Ebbwise can warn you before money runs short."
        onContinue={submit}
      >
        <AmountField
          control={control}
          name="startingCash"
          label="In your accounts today"
          hint="Optional. You can add it later."
          isLead
        />
        <RowGroup>
          {startingCash !== '' && (
            <OverdrawnField control={control} name="startingCash" />
          )}
          <AmountField
            control={control}
            name="tightThreshold"
            label="Warn me under"
            hint="The least you want to have on hand."
          />
          <SelectField
            control={control}
            name="currency"
            label="Currency"
            options={listCurrencyOptions()}
          />
        </RowGroup>
      </StepScreen>
    </CurrencyContext>
  );
}
