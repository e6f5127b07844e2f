import { isEqual } from 'es-toolkit/predicate';

import { recordBalanceCheck } from '../balance/balance-rules';
import { type Change, mergeChanges, type Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { Settings } from './settings';

export function updateSettings(
  { settings }: Ledger,
  updates: Partial<Settings>,
): Change {
  return {
    put: Object.entries(updates)
      .filter(
        ([key, value]) => !isEqual(settings[key as keyof Settings], value),
      )
      .map(([key, value]) => ({
        type: 'setting',
        id: `setting:${key}`,
        key,
        value,
      })),
  };
}

export interface OnboardingInput {
  settings: Partial<Settings>;
  startingCash: Cents | null;
}

export const completeOnboarding: Rule<OnboardingInput> = (
  ledger,
  { settings, startingCash },
  context,
) =>
  mergeChanges([
    updateSettings(ledger, { ...settings, firstUseDate: context.today }),
    startingCash === null
      ? {}
      : recordBalanceCheck(ledger, { statedCash: startingCash }, context),
  ]);
