import {
  type CalendarDate,
  type CloseStatus,
  formatDate,
  formatDateRange,
  getCloseStatus,
  listPaidAllocations,
  type PayMode,
  type PayPeriod,
} from '@ebbwise/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';

import { Banner, Button, Footnote, Pill, Section } from '../../../components';
import { useLedger, useToday } from '../../../store';
import { openGoal } from '../open-goal';
import { AllocationList } from './allocation-list';
import { CloseSheet } from './close-sheet';

function describeOpenPeriod(
  { plan, closes }: CloseStatus,
  payMode: PayMode,
  today: CalendarDate,
): string {
  const preview =
    plan.leftover > 0
      ? 'Nothing has moved yet.'
      : 'There’s no leftover to share so far.';
  const timing =
    payMode === 'manual'
      ? 'when your next income arrives'
      : `after ${formatDate(plan.range.end, today)}`;
  return closes.length > 0
    ? `Part of this period is already closed. ${formatDateRange(plan.range, today)} closes by itself ${timing}.`
    : `${preview} This period closes by itself ${timing}.`;
}

function describeClosedPeriod(
  { closes }: CloseStatus,
  period: PayPeriod,
  today: CalendarDate,
): string | null {
  const earlierClose = closes.find(({ date }) => date < period.start);
  if (earlierClose) {
    const range = { start: earlierClose.date, end: earlierClose.end };
    return `${formatDateRange(range, today)} was closed as one period. What it gave your goals is listed in the period where it began.`;
  }
  if (closes.some(({ status }) => status === 'undone')) {
    return 'You undid this close, so the money stayed in your balance.';
  }
  if (closes.every(({ leftover }) => leftover <= 0)) {
    return 'There was no leftover to share.';
  }
  return closes.every(({ allocations }) => allocations.length === 0)
    ? 'None of your goals had a share when this period closed.'
    : null;
}

/** Each goal's part of `period`: a preview until it is closed. */
export function PeriodGoalsSection({ period }: { period: PayPeriod }) {
  const ledger = useLedger();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = useMemo(
    () => getCloseStatus(ledger, period, today),
    [ledger, period, today],
  );
  if (!status) return null;

  const { isClosed, isOutdated, plan } = status;
  const note = isClosed
    ? describeClosedPeriod(status, period, today)
    : describeOpenPeriod(status, ledger.settings.payMode, today);

  return (
    <Section
      title="Goals"
      action={
        isClosed ? (
          <Pill label="Closed" tone="good" />
        ) : (
          <Pill label="Preview" />
        )
      }
    >
      <AllocationList
        allocations={
          isClosed
            ? listPaidAllocations(ledger, plan.replacedCloses)
            : plan.allocations
        }
        isPreview={!isClosed}
        onOpenGoal={openGoal}
      />
      {note !== null && <Footnote>{note}</Footnote>}
      {isOutdated && (
        <Banner
          tone="caution"
          icon={RefreshCw}
          title="This period changed after it closed"
          message="Your goals keep what they got unless you recalculate."
        />
      )}
      <Button
        label={isClosed ? 'Recalculate' : 'Close period'}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CloseSheet
          period={period}
          status={status}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
