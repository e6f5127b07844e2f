import {
  type BasisPoints,
  type Cents,
  formatRate,
  formatRateInput,
} from '@ebbwise/core';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, Footnote, FormSheet, useSchemaForm } from '../../components';
import { useSettings } from '../../store';
import {
  ReserveRateFields,
  reserveRateFormSchema,
} from './reserve-rate-fields';

const OVERRIDE_RATES = [0, 15_00, 35_00];

interface IncomeRateProps {
  /** 0 while the form has no valid amount. */
  amount: Cents;
  rate: BasisPoints;
  onChange: (rate: BasisPoints) => void;
}

function IncomeRateSheet({
  amount,
  rate,
  onChange,
  onClose,
}: IncomeRateProps & { onClose: () => void }) {
  const defaultRate = useSettings().reserveRate;
  const form = useSchemaForm(reserveRateFormSchema, {
    reserveRate: formatRateInput(rate),
  });
  return (
    <FormSheet
      title="Rate for this income"
      form={form}
      submitLabel="Use this rate"
      onSubmit={({ reserveRate }) => {
        onChange(reserveRate);
        return Promise.resolve(true);
      }}
      onClose={onClose}
    >
      <ReserveRateFields
        amount={amount > 0 ? amount : undefined}
        presetRates={uniq([...OVERRIDE_RATES, defaultRate]).sort(
          (a, b) => a - b,
        )}
      />
      <Footnote>
        Use 0% when a client pays you back for an expense. Other income stays at{' '}
        {formatRate(defaultRate)}.
      </Footnote>
    </FormSheet>
  );
}

/** Shows the reserve rate of one income, and lets the user override it. */
export function IncomeRateChip(props: IncomeRateProps) {
  const [isEditing, setIsEditing] = useState(false);
  const label = formatRate(props.rate);
  return (
    <>
      <Chip
        label={label}
        aria-label={`Rate for this income: ${label}`}
        hasMenu
        onPress={() => {
          Keyboard.dismiss();
          setIsEditing(true);
        }}
      />
      {isEditing && (
        <IncomeRateSheet {...props} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
