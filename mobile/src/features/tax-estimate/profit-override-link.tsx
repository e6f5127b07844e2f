import {
  allowBlank,
  formatAmountInput,
  nonNegativeAmountInputSchema,
  updateTaxProfile,
  type TaxProfile,
} from '@ebbwise/core';
import { useState } from 'react';
import { z } from 'zod';

import {
  AmountField,
  FormSheet,
  LinkButton,
  useSchemaForm,
} from '../../components';
import { useCommit } from '../saving';

const profitFormSchema = z.object({
  profitOverride: allowBlank(nonNegativeAmountInputSchema),
});

function ProfitOverrideSheet({
  profile,
  onClose,
}: {
  profile: TaxProfile;
  onClose: () => void;
}) {
  const commit = useCommit();
  const { taxYear, profitOverride } = profile;
  const form = useSchemaForm(profitFormSchema, {
    profitOverride:
      profitOverride === null ? '' : formatAmountInput(profitOverride),
  });
  return (
    <FormSheet
      title={`Your profit for ${taxYear}`}
      form={form}
      onSubmit={(values) => commit(updateTaxProfile, { taxYear, ...values })}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="profitOverride"
        label="Expected profit"
        placeholder="Automatic"
        hint="The whole year’s business income less expenses. Leave it empty to go by what you log."
        isLead
        autoFocus
      />
    </FormSheet>
  );
}

export function ProfitOverrideLink({
  label,
  profile,
}: {
  label: string;
  profile: TaxProfile;
}) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LinkButton label={label} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <ProfitOverrideSheet
          profile={profile}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
