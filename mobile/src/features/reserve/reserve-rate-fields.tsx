import {
  type BasisPoints,
  type Cents,
  EXAMPLE_INCOME,
  formatRate,
  formatRateInput,
  reserveRateInputSchema,
  splitIncome,
} from '@ebbwise/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Banner,
  NumberField,
  SegmentedField,
  useMoney,
} from '../../components';

const COMMON_RATES = [15_00, 20_00, 25_00, 30_00, 35_00];

export const reserveRateFormSchema = z.object({
  reserveRate: reserveRateInputSchema,
});

interface ReserveRateFieldsProps {
  /** The income that the live example splits. */
  amount?: Cents;
  presetRates?: readonly BasisPoints[];
}

/** Requires a FormProvider whose values include those of `reserveRateFormSchema`. */
export function ReserveRateFields({
  amount = EXAMPLE_INCOME,
  presetRates = COMMON_RATES,
}: ReserveRateFieldsProps) {
  const money = useMoney();
  const { control } = useFormContext<z.input<typeof reserveRateFormSchema>>();
  const { data: reserveRate } = reserveRateInputSchema.safeParse(
    useWatch({ control, name: 'reserveRate' }),
  );
  const example =
    reserveRate === undefined
      ? null
      : splitIncome({ amount, tag: 'business', reserveRate });

  return (
    <>
      <NumberField
        control={control}
        name="reserveRate"
        label="Tax reserve"
        suffix="%"
        isLead
      />
      <SegmentedField
        control={control}
        name="reserveRate"
        label="Common rates"
        options={presetRates.map((rate) => ({
          value: formatRateInput(rate),
          label: formatRate(rate),
        }))}
      />
      {example && (
        <Banner
          tone="tax"
          icon={Landmark}
          title={`A ${money.formatShort(amount)} payment sets aside ${money.formatShort(example.reserve)}`}
          message={`${money.formatShort(example.net)} is yours to use`}
        />
      )}
    </>
  );
}
