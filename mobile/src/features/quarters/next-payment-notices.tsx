import {
  countDaysBetween,
  formatDate,
  formatQuarter,
  isPaymentOptional,
  isPaymentUrgent,
  type MoneyFormatter,
  type QuarterSummary,
} from '@ebbwise/core';
import Landmark from 'lucide-react-native/icons/landmark';

import {
  Banner,
  formatCount,
  ListRow,
  Pill,
  RowGroup,
  useMoney,
} from '../../components';
import { useAppSelector, useToday } from '../../store';
import {
  describeTimeLeft,
  getDisplayedDueDate,
  isApproaching,
  STATUS_APPEARANCES,
} from './quarter-labels';
import { openQuarter } from './quarter-routes';
import { selectNextTaxPayment } from './selectors';

function describeFunding(
  summary: QuarterSummary,
  money: MoneyFormatter,
): string {
  const { amountDue, uncoveredAmount } = summary;
  if (amountDue === 0 && isPaymentOptional(summary)) return 'No payment needed';
  if (uncoveredAmount > 0)
    return `${money.formatShort(uncoveredAmount)} more than your reserve`;
  return amountDue > 0
    ? `${money.formatShort(amountDue)} reserved`
    : 'Nothing to send so far';
}

/** Stands from the lead date until the quarter is resolved, whatever the notification permission. */
export function QuarterBanner() {
  const money = useMoney();
  const today = useToday();
  const summary = useAppSelector(selectNextTaxPayment);
  const { status, quarter } = summary;
  if (!isPaymentUrgent(status)) return null;

  const { icon, tone } = STATUS_APPEARANCES[status];
  const timing =
    status === 'overdue'
      ? 'overdue'
      : `due ${describeTimeLeft(summary, today)}`;
  return (
    <Banner
      testID="quarter-banner"
      tone={tone}
      icon={icon}
      title={`Q${quarter} estimated tax is ${timing}`}
      message={`${formatDate(getDisplayedDueDate(summary, today), today)} · ${describeFunding(summary, money)}`}
      onPress={() => openQuarter(summary)}
    />
  );
}

/** Shows the next payment in the month before it is due, until `QuarterBanner` replaces it. */
export function UpcomingQuarterRow() {
  const money = useMoney();
  const today = useToday();
  const summary = useAppSelector(selectNextTaxPayment);
  const dayCount = countDaysBetween(today, summary.dueDate);
  if (!isApproaching(summary, today)) return null;

  return (
    <RowGroup>
      <ListRow
        testID="upcoming-quarter"
        icon={Landmark}
        tone="tax"
        title={`${formatQuarter(summary)} estimated tax`}
        subtitle={`Due ${formatDate(summary.dueDate, today)} · ${describeFunding(summary, money)}`}
        accessory={<Pill tone="tax" label={formatCount(dayCount, 'day')} />}
        hasChevron={false}
        onPress={() => openQuarter(summary)}
      />
    </RowGroup>
  );
}
