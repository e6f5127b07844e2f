import {
  type Cents,
  deleteTaxProfiles,
  formatAmountInput,
  formatAmountOrZeroInput,
  formatRateInput,
  getTaxProfileDefaults,
  saveTaxProfile,
  type TaxProfile,
  taxProfileInputSchema,
} from '@ebbwise/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import {
  Footnote,
  FormScreen,
  ListRow,
  RowGroup,
  useSchemaForm,
} from '../../components';
import { useLedger } from '../../store';
import { useCommit } from '../saving';
import { useYearParam } from '../tax-year';
import {
  DeductionFields,
  FilingFields,
  PriorYearFields,
  type TaxProfileFormValues,
  WageFields,
} from './tax-profile-fields';

const formatUnlessNull = (amount: Cents | null) =>
  amount === null ? '' : formatAmountInput(amount);

function toFormValues(profile: TaxProfile): TaxProfileFormValues {
  return {
    ...profile,
    stateRate:
      profile.stateRate === 0 ? '' : formatRateInput(profile.stateRate),
    ownWages: formatAmountOrZeroInput(profile.ownWages),
    ownWithholding: formatUnlessNull(profile.ownWithholding),
    spouseWages: formatAmountOrZeroInput(profile.spouseWages),
    spouseWithholding: formatUnlessNull(profile.spouseWithholding),
    priorYearTax: formatUnlessNull(profile.priorYearTax),
    priorYearAgi: formatUnlessNull(profile.priorYearAgi),
    healthPremiums: formatAmountOrZeroInput(profile.healthPremiums),
    retirementContributions: formatAmountOrZeroInput(
      profile.retirementContributions,
    ),
  };
}

export function TaxProfileScreen() {
  const commit = useCommit();
  const ledger = useLedger();
  const year = useYearParam();
  const profile = getTaxProfileDefaults(ledger, year);
  const form = useSchemaForm(taxProfileInputSchema, toFormValues(profile));
  const [isExpanded, setIsExpanded] = useState(
    profile.healthPremiums > 0 ||
      profile.retirementContributions > 0 ||
      profile.isServiceBusiness,
  );
  const deletion = {
    title: 'Delete your tax profile?',
    message:
      'It’s removed for every year. Your rate and your reserve stay as they are.',
    onConfirm: () =>
      commit(deleteTaxProfiles, undefined, {
        undoMessage: 'Tax profile deleted',
      }),
  };

  return (
    <FormScreen
      title={`Tax profile for ${year}`}
      form={form}
      onSubmit={(values) => commit(saveTaxProfile, values)}
      deletion={ledger.taxProfiles.length > 0 ? deletion : undefined}
    >
      <Footnote>
        Rough figures for the whole year are fine. Skip what doesn’t apply. Your
        answers carry over to later years.
      </Footnote>
      <FilingFields />
      <WageFields />
      <PriorYearFields year={year} />
      {isExpanded ? (
        <DeductionFields />
      ) : (
        <RowGroup>
          <ListRow
            title="More"
            subtitle="Health premiums and retirement savings"
            actionIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
