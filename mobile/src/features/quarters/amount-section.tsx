import {
  addQuarters,
  formatDate,
  getQuarterRange,
  isAwaitingPayment,
  type QuarterKey,
  type QuarterSummary,
  summarizeQuarter,
} from '@ebbwise/core';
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
      title={`${money.formatShort(amountDue)} from ${key.taxYear} is unpaid too`}
      message={`Send it separately, with your ${key.taxYear} tax return. That’s due on the same day.`}
      onPress={() => openQuarter(key)}
    />
  );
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
          label={`Reserved through ${formatDate(end, end)}`}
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
          label={isAwaiting ? 'To pay' : 'Left to send'}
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
      {end >= today && (
        <Footnote>
          This grows with each business payment you get through{' '}
          {formatDate(end, today)}.
        </Footnote>
      )}
      {isAwaiting && summary.uncoveredAmount > 0 && (
        <Banner
          tone="caution"
          icon={TriangleAlert}
          title={`Your reserve is ${money.formatShort(summary.uncoveredAmount)} short`}
          message="That part comes out of your balance when you pay."
        />
      )}
      {summary.quarter === 1 && isAwaiting && (
        <PriorYearNotice firstQuarter={summary} />
      )}
    </Section>
  );
}
