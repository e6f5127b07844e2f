import {
  allowBlank,
  findMileageYear,
  formatMileageRate,
  formatRateInput,
  mileageRateInputSchema,
  updateMileageYear,
} from '@ebbwise/core';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { z } from 'zod';

import {
  FormSheet,
  ListRow,
  NumberField,
  RowGroup,
  useSchemaForm,
} from '../../components';
import { useLedger } from '../../store';
import { useCommit } from '../saving';
import type { VehicleYearProps } from './vehicle-year-props';

const rateFormSchema = z.object({
  customRate: allowBlank(mileageRateInputSchema),
});

export function RateRow({ year, vehicleYear }: VehicleYearProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { rateSubtotals, rateSource } = vehicleYear;
  const rates = rateSubtotals.map(({ rate }) => formatMileageRate(rate));
  const subtitles = {
    standard: 'The IRS rate on each trip’s date',
    custom: `Your rate for ${year}`,
    provisional: `The IRS rate for ${year} may differ`,
  };
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Gauge}
          tone="tax"
          title={`${rates.join(', then ')} a mile`}
          subtitle={subtitles[rateSource]}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <RateSheet year={year} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function RateSheet({ year, onClose }: { year: number; onClose: () => void }) {
  const commit = useCommit();
  const customRate = findMileageYear(useLedger(), year)?.customRate;
  const form = useSchemaForm(rateFormSchema, {
    customRate: customRate ? formatRateInput(customRate) : '',
  });
  return (
    <FormSheet
      title={`Mileage rate for ${year}`}
      form={form}
      onSubmit={(values) =>
        commit(updateMileageYear, { taxYear: year, ...values })
      }
      onClose={onClose}
    >
      <RowGroup>
        <NumberField
          control={form.control}
          name="customRate"
          label="Cents a mile"
          suffix="¢"
          placeholder="Built-in rate"
          hint={`Applies to every trip in ${year}. Leave it blank to use the rate that comes with Ebbwise.`}
          autoFocus
        />
      </RowGroup>
    </FormSheet>
  );
}
