import { maxBy, minBy } from 'es-toolkit/array';
import { z } from 'zod';

import type { Change } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { createRecordSchema } from '../ledger/record';
import {
  allowBlank,
  amountOrZeroInputSchema,
  type BasisPoints,
  createRateInputSchema,
  nonNegativeAmountInputSchema,
  nonNegativeCentsSchema,
} from '../money';

const MAX_STATE_RATE: BasisPoints = 20_00;

export const FILING_STATUS_LABELS = {
  single: 'Single',
  married_joint: 'Married, filing jointly',
  married_separate: 'Married, filing separately',
  head_of_household: 'Head of household',
};

export type FilingStatus = keyof typeof FILING_STATUS_LABELS;

const taxProfileSchema = z.object({
  taxYear: z.int(),
  filingStatus: z.enum(Object.keys(FILING_STATUS_LABELS) as FilingStatus[]),
  ownWages: nonNegativeCentsSchema,
  /** Null assumes that withholding covers the tax on these wages. */
  ownWithholding: nonNegativeCentsSchema.nullable(),
  spouseWages: nonNegativeCentsSchema,
  spouseWithholding: nonNegativeCentsSchema.nullable(),
  stateRate: z.int().min(0).max(MAX_STATE_RATE),
  priorYearTax: nonNegativeCentsSchema.nullable(),
  priorYearAgi: nonNegativeCentsSchema.nullable(),
  healthPremiums: nonNegativeCentsSchema,
  retirementContributions: nonNegativeCentsSchema,
  isServiceBusiness: z.boolean(),
  /** The user confirmed that no income precedes a ledger that starts mid-year. */
  isIncomeComplete: z.boolean(),
  /** Replaces the profit that is forecast from the ledger. */
  profitOverride: nonNegativeCentsSchema.nullable(),
});

export type TaxProfile = z.infer<typeof taxProfileSchema>;

export const taxProfileRecordSchema = createRecordSchema(
  'taxProfile',
  taxProfileSchema.shape,
);

const optionalAmountSchema = allowBlank(nonNegativeAmountInputSchema);

export const taxProfileInputSchema = taxProfileSchema.extend({
  ownWages: amountOrZeroInputSchema,
  ownWithholding: optionalAmountSchema,
  spouseWages: amountOrZeroInputSchema,
  spouseWithholding: optionalAmountSchema,
  stateRate: allowBlank(createRateInputSchema(MAX_STATE_RATE)).transform(
    (rate) => rate ?? 0,
  ),
  priorYearTax: optionalAmountSchema,
  priorYearAgi: optionalAmountSchema,
  healthPremiums: amountOrZeroInputSchema,
  retirementContributions: amountOrZeroInputSchema,
});

/** These describe one year only, so they are never carried forward. */
const YEAR_SPECIFIC_DEFAULTS = {
  priorYearTax: null,
  priorYearAgi: null,
  isIncomeComplete: false,
  profitOverride: null,
};

export function createTaxProfile(taxYear: number): TaxProfile {
  return {
    taxYear,
    filingStatus: 'single',
    ownWages: 0,
    ownWithholding: null,
    spouseWages: 0,
    spouseWithholding: null,
    stateRate: 0,
    healthPremiums: 0,
    retirementContributions: 0,
    isServiceBusiness: false,
    ...YEAR_SPECIFIC_DEFAULTS,
  };
}

function copyToYear(profile: TaxProfile, taxYear: number): TaxProfile {
  return { ...profile, ...YEAR_SPECIFIC_DEFAULTS, taxYear };
}

/** Returns the profile of `taxYear`, or else the latest earlier one, carried forward. */
export function findTaxProfile(
  { taxProfiles }: Ledger,
  taxYear: number,
): TaxProfile | undefined {
  const latest = maxBy(
    taxProfiles.filter((profile) => profile.taxYear <= taxYear),
    (profile) => profile.taxYear,
  );
  return !latest || latest.taxYear === taxYear
    ? latest
    : copyToYear(latest, taxYear);
}

/** Returns the values that a form for `taxYear` starts with. A later year's profile will do. */
export function getTaxProfileDefaults(
  ledger: Ledger,
  taxYear: number,
): TaxProfile {
  const earliest = minBy(ledger.taxProfiles, (profile) => profile.taxYear);
  if (!earliest) return createTaxProfile(taxYear);
  return findTaxProfile(ledger, taxYear) ?? copyToYear(earliest, taxYear);
}

export function saveTaxProfile(_ledger: Ledger, profile: TaxProfile): Change {
  const id = `tax-profile:${profile.taxYear}`;
  return { put: [{ ...profile, type: 'taxProfile', id }] };
}

export function updateTaxProfile(
  ledger: Ledger,
  updates: Partial<TaxProfile> & Pick<TaxProfile, 'taxYear'>,
): Change {
  const profile = getTaxProfileDefaults(ledger, updates.taxYear);
  return saveTaxProfile(ledger, { ...profile, ...updates });
}

/** Deletes every year's profile, because an earlier one would be carried forward. */
export function deleteTaxProfiles({ taxProfiles }: Ledger): Change {
  return { remove: taxProfiles };
}
