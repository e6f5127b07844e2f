import {
  applyRate,
  type BasisPoints,
  catchUpReserve,
  EXAMPLE_INCOME,
  findCatchUp,
  formatRate,
  type RateCheck,
  releaseSurplus,
  updateSettings,
} from '@ebbwise/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';

import {
  Banner,
  Button,
  Card,
  HeadingRow,
  Text,
  useMoney,
} from '../../components';
import { useSettings } from '../../store';
import { useCommit } from '../saving';
import { useYearQuery } from '../tax-year';

function SuggestionCard({
  title,
  reason,
  children,
}: PropsWithChildren<{ title: string; reason: string }>) {
  return (
    <Card>
      <HeadingRow title={title} />
      <Text variant="caption" color="muted">
        {reason}
      </Text>
      {children}
    </Card>
  );
}

export function SuggestedRateCard({ check }: { check: RateCheck }) {
  const commit = useCommit();
  const money = useMoney();
  const { reserveRate } = useSettings();
  const { suggestedRate, status, warnings } = check;
  if (suggestedRate === null) return null;

  const rateText = formatRate(suggestedRate);
  if (suggestedRate === reserveRate) {
    return (
      <Banner
        tone="tax"
        icon={CircleCheck}
        title={`You’re on the suggested rate, ${rateText}`}
        message={
          status === 'onTrack'
            ? undefined
            : 'It applies from now on. Earlier income keeps what it set aside.'
        }
      />
    );
  }

  const formatExampleReserve = (rate: BasisPoints) =>
    money.formatShort(applyRate(EXAMPLE_INCOME, rate));
  return (
    <SuggestionCard
      title={`Suggested rate: ${rateText}`}
      reason={`${warnings.isRough ? 'If this guess holds, it' : 'It'} covers the tax on what you earn from now on. A ${money.formatShort(EXAMPLE_INCOME)} payment would set aside ${formatExampleReserve(suggestedRate)} instead of ${formatExampleReserve(reserveRate)}.`}
    >
      <Button
        label={`Use ${rateText}`}
        variant={
          status === 'onTrack' || warnings.isRough ? 'secondary' : 'primary'
        }
        onPress={() =>
          commit(
            updateSettings,
            { reserveRate: suggestedRate },
            { undoMessage: `Now reserving ${rateText}` },
          )
        }
      />
    </SuggestionCard>
  );
}

export function CatchUpCard({ year }: { year: number }) {
  const commit = useCommit();
  const money = useMoney();
  const { reserveRate } = useSettings();
  const catchUp = useYearQuery(findCatchUp, year);
  if (!catchUp) return null;

  const amountText = money.formatShort(catchUp.amount);
  const target =
    catchUp.basis === 'estimate'
      ? 'the estimated tax on'
      : `${formatRate(reserveRate)} of`;
  return (
    <SuggestionCard
      title={
        catchUp.isOptional
          ? `Optional: add ${amountText} now`
          : `So far, you’re ${amountText} behind`
      }
      reason={`Catching up covers ${target} what you’ve already earned in ${year}. Your balance would be ${money.format(catchUp.balanceAfter)}.`}
    >
      <Button
        label="Catch up"
        variant="secondary"
        onPress={() =>
          commit(catchUpReserve, year, {
            undoMessage: `${amountText} added to your reserve`,
          })
        }
      />
    </SuggestionCard>
  );
}

export function ReleaseCard({ check }: { check: RateCheck }) {
  const commit = useCommit();
  const money = useMoney();
  const { releasableAmount, requiredToDate, coveredToDate, estimate } = check;
  if (releasableAmount === 0) return null;

  const amountText = money.formatShort(releasableAmount);
  return (
    <SuggestionCard
      title="So far, you’re ahead"
      reason={`What you’ve already earned needs about ${money.formatRounded(requiredToDate)}, and ${money.formatRounded(coveredToDate)} is paid or held. Keep the extra as a cushion, or move it to your balance.`}
    >
      <Button
        label={`Release ${amountText}`}
        variant="secondary"
        onPress={() =>
          commit(releaseSurplus, estimate.profile.taxYear, {
            undoMessage: `${amountText} released to your balance`,
          })
        }
      />
    </SuggestionCard>
  );
}
