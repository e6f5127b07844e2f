import {
  addQuarters,
  formatDate,
  getQuarterRange,
  getYear,
  isAwaitingPayment,
  isPaymentUrgent,
  type QuarterKey,
  type QuarterSummary,
  summarizeQuarter,
} from '@ebbwise/core';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {
  Banner,
  Card,
  Divider,
  Footnote,
  Section,
  useMoney,
  ValueLine,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { getCarryoverTarget } from './quarter-labels';
import { openQuarter } from './quarter-routes';

/** An unpaid Q4 cannot join Q1's amount: the IRS would credit it to the wrong tax year. */
function PriorYearNotice({ firstQuarter }: { firstQuarter: QuarterKey }) {
  const money = useMoney();
  const key = addQuarters(firstQuarter, -1);
  const { status, amountDue } = summarizeQuarter(useLedger(), key, useToday());
  if (status !== 'carriedOver') return null;
  return (
    <Banner
      tone="caution"
      icon={TriangleAlert}
      title={`${money.formatShort(amountDue)} from ${key.taxYear} is still unpaid`}
      message={`Send it separately, with your ${key.taxYear} tax return. That’s due on the same day.`}
      onPress={() => openQuarter(key)}
    />
  );
}

/** A gap is no cause for a warning while the tax year's income can still close it. */
function UncoveredNotice({ summary }: { summary: QuarterSummary }) {
  const amountText = useMoney().formatShort(summary.uncoveredAmount);
  const today = useToday();
  const { status, taxYear, dueDate } = summary;
  return isPaymentUrgent(status) || taxYear < getYear(today) ? (
    <Banner
      tone="caution"
      icon={TriangleAlert}
      title={`Your reserve is ${amountText} short`}
      message="That part comes out of your balance when you pay."
    />
  ) : (
    <Banner
      tone="tax"
      icon={Landmark}
      title={`${amountText} still to set aside`}
      message={`Business income in ${taxYear} keeps adding to your reserve. Anything missing on ${formatDate(dueDate, today)} comes out of your balance.`}
    />
  );
}

function getTotalLabel(summary: QuarterSummary): string {
  if (isAwaitingPayment(summary.status)) return 'To pay';
  return summary.amountDue > 0
    ? `Left for ${getCarryoverTarget(summary)}`
    : 'Left to send';
}

export function AmountSection({ summary }: { summary: QuarterSummary }) {
  const money = useMoney();
  const today = useToday();
  const { reservedToDate, paidToDate, adjustment, paidAhead, safeHarborTopUp } =
    summary;
  const { end } = getQuarterRange(summary);
  const isAwaiting = isAwaitingPayment(summary.status);

  return (
    <Section title={isAwaiting ? 'How much to pay' : 'Where that leaves you'}>
      <Card>
        <ValueLine
          label={`Reserved through Q${summary.quarter}`}
          value={money.format(reservedToDate)}
          valueColor="tax"
        />
        <ValueLine
          label={
            isAwaiting ? 'Already paid' : `Paid through Q${summary.quarter}`
          }
          value={money.format(-paidToDate)}
        />
        {adjustment !== 0 && (
          <ValueLine
            label={adjustment > 0 ? 'Added by you' : 'Released by you'}
            value={money.formatSigned(adjustment)}
          />
        )}
        {paidAhead > 0 && (
          <ValueLine
            label="Paid beyond the reserve"
            value={money.formatSigned(paidAhead)}
          />
        )}
        {safeHarborTopUp > 0 && (
          <ValueLine
            label="More, to avoid a penalty"
            value={money.formatSigned(safeHarborTopUp)}
          />
        )}
        <Divider />
        <ValueLine
          isTotal
          label={getTotalLabel(summary)}
          value={money.format(summary.amountDue)}
          testID="amount-due"
        />
        {summary.stateDue > 0 && (
          <>
            <ValueLine
              label="For the IRS"
              value={money.format(summary.federalDue)}
            />
            <ValueLine
              label="For your state"
              value={money.format(summary.stateDue)}
            />
          </>
        )}
      </Card>
      {end >= today && safeHarborTopUp === 0 && (
        <Footnote>
          This grows with each business payment you get through{' '}
          {formatDate(end, today)}.
        </Footnote>
      )}
      {isAwaiting && summary.uncoveredAmount > 0 && (
        <UncoveredNotice summary={summary} />
      )}
      {summary.quarter === 1 && isAwaiting && (
        <PriorYearNotice firstQuarter={summary} />
      )}
    </Section>
  );
}
