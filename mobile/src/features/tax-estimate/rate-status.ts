import type { MoneyFormatter, RateCheck } from '@ebbwise/core';

import type { Tone } from '../../theme';

interface StatusDescription {
  tone: Tone;
  label: string;
  headline: string;
  /** For a row beside a quarter's figures, so it names the time that it covers. */
  summary: string;
}

export function describeRateStatus(
  { status, shortfall, surplus, hasEnded, estimate }: RateCheck,
  money: MoneyFormatter,
): StatusDescription {
  const { taxYear } = estimate.profile;
  const timeframe = hasEnded ? `for ${taxYear}` : 'by Dec 31';
  switch (status) {
    case 'short':
      return {
        tone: 'danger',
        label: 'Short',
        headline: `Short by ${money.formatRounded(shortfall)}`,
        summary: `${money.formatRounded(shortfall)} short ${timeframe}`,
      };
    case 'over':
      return {
        tone: 'action',
        label: 'Over',
        headline: `Over by ${money.formatRounded(surplus)}`,
        summary: `${money.formatRounded(surplus)} extra ${timeframe}`,
      };
    case 'onTrack':
      return {
        tone: 'good',
        label: 'On track',
        headline: hasEnded ? `${taxYear} is covered` : `On pace for ${taxYear}`,
        summary: `Enough ${timeframe}`,
      };
    case 'noIncome':
      return {
        tone: 'neutral',
        label: 'No income',
        headline: 'Nothing to check',
        summary: `No business income in ${taxYear}`,
      };
    case 'settled':
      return {
        tone: 'neutral',
        label: 'Settled',
        headline: 'This year is closed',
        summary: `${taxYear} is closed`,
      };
  }
}
