import type { MoneyFormatter, RateCheck } from '@ebbwise/core';

import type { Tone } from '../../theme';

interface StatusDescription {
  tone: Tone;
  label: string;
  headline: string;
}

export function describeRateStatus(
  { status, shortfall, surplus }: RateCheck,
  money: MoneyFormatter,
): StatusDescription {
  switch (status) {
    case 'short':
      return {
        tone: 'danger',
        label: 'Short',
        headline: `Short by ${money.formatRounded(shortfall)}`,
      };
    case 'over':
      return {
        tone: 'action',
        label: 'Over',
        headline: `Over by ${money.formatRounded(surplus)}`,
      };
    case 'onTrack':
      return {
        tone: 'good',
        label: 'On track',
        headline: 'Your tax is covered',
      };
    case 'noIncome':
      return {
        tone: 'neutral',
        label: 'No income',
        headline: 'Nothing to check',
      };
    case 'settled':
      return {
        tone: 'neutral',
        label: 'Settled',
        headline: 'This year is closed',
      };
  }
}
