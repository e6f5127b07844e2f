import {
  type Cents,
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

const EXAMPLE_INCOME: Cents = 2000_00;
const COMMON_RATE_OPTIONS = [15_00, 20_00, 25_00, 30_00, 35_00].map((rate) => ({
  value: formatRateInput(rate),
  label: formatRate(rate),
}));

export const reserveRateFormSchema = z.object({
  reserveRate: reserveRateInputSchema,
});

/** Requires a FormProvider whose values include those of `reserveRateFormSchema`. */
export function ReserveRateFields() {
  const money = useMoney();
  const { control } = useFormContext<z.input<typeof reserveRateFormSchema>>();
  const { data: reserveRate } = reserveRateInputSchema.safeParse(
    useWatch({ control, name: 'reserveRate' }),
  );
  const example =
    reserveRate === undefined
      ? null
      : splitIncome({ amount: EXAMPLE_INCOME, tag: 'business', reserveRate });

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
        options={COMMON_RATE_OPTIONS}
      />
      {example && (
        <Banner
          tone="tax"
          icon={Landmark}
          title={`A ${money.formatShort(EXAMPLE_INCOME)} payment sets aside ${money.formatShort(example.reserve)}`}
          message={`${money.formatShort(example.net)} is yours to use`}
        />
      )}
    </>
  );
}
