import {
  FILING_STATUS_LABELS,
  type taxProfileInputSchema,
} from '@ebbwise/core';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import {
  AmountField,
  Footnote,
  NumberField,
  RowGroup,
  Section,
  SelectField,
  SwitchField,
  toOptions,
} from '../../components';

export type TaxProfileFormValues = z.input<typeof taxProfileInputSchema>;

const FILING_STATUS_OPTIONS = toOptions(FILING_STATUS_LABELS);

export function FilingFields() {
  const { control, resetField } = useFormContext<TaxProfileFormValues>();
  // Malformed text in a hidden field would block saving with no visible error.
  const resetSpouseFields = () => {
    resetField('spouseWages');
    resetField('spouseWithholding');
  };
  return (
    <RowGroup>
      <SelectField
        control={control}
        name="filingStatus"
        label="Filing status"
        options={FILING_STATUS_OPTIONS}
        onValueChange={resetSpouseFields}
      />
      <NumberField
        control={control}
        name="stateRate"
        label="State tax rate"
        suffix="%"
        hint="One flat rate. Use 0 if your state has no income tax."
      />
    </RowGroup>
  );
}

export function WageFields() {
  const { control } = useFormContext<TaxProfileFormValues>();
  const isJoint =
    useWatch({ control, name: 'filingStatus' }) === 'married_joint';
  return (
    <Section title="Pay from a job">
      <RowGroup>
        <AmountField control={control} name="ownWages" label="Your wages" />
        <AmountField
          control={control}
          name="ownWithholding"
          label="Your tax withheld"
          placeholder="Not sure"
        />
      </RowGroup>
      {isJoint && (
        <RowGroup>
          <AmountField
            control={control}
            name="spouseWages"
            label="Spouse’s wages"
          />
          <AmountField
            control={control}
            name="spouseWithholding"
            label="Spouse’s tax withheld"
            placeholder="Not sure"
          />
        </RowGroup>
      )}
      <Footnote>
        Wages before tax and federal income tax withheld: boxes 1 and 2 of a
        W-2. If you’re not sure, Ebbwise assumes a job withholds just enough.
      </Footnote>
    </Section>
  );
}

export function PriorYearFields({ year }: { year: number }) {
  const { control } = useFormContext<TaxProfileFormValues>();
  return (
    <Section title={`Your ${year - 1} return`}>
      <RowGroup>
        <AmountField
          control={control}
          name="priorYearTax"
          label="Total tax"
          placeholder="Not sure"
        />
        <AmountField
          control={control}
          name="priorYearAgi"
          label="Adjusted gross income"
          placeholder="Not sure"
        />
      </RowGroup>
      <Footnote>
        Both are on Form 1040. They set the least you can pay each quarter
        without a penalty.
      </Footnote>
    </Section>
  );
}

export function DeductionFields() {
  const { control } = useFormContext<TaxProfileFormValues>();
  return (
    <Section title="More">
      <RowGroup>
        <AmountField
          control={control}
          name="healthPremiums"
          label="Health premiums"
          hint="What you pay yourself, if no employer offers you a plan."
        />
        <AmountField
          control={control}
          name="retirementContributions"
          label="Retirement contributions"
          hint="Before-tax money for a SEP, SIMPLE or solo 401(k)."
        />
        <SwitchField
          control={control}
          name="isServiceBusiness"
          label="Service business"
          hint="Consulting, law, health and the like. It matters only at high incomes."
        />
      </RowGroup>
    </Section>
  );
}
