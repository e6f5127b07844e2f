import {
  ESTIMATED_TAX_THRESHOLD,
  formatRate,
  isAwaitingPayment,
  type MoneyFormatter,
  type QuarterKey,
  type QuarterSummary,
  type SafeHarbor,
} from '@ebbwise/core';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {
  Banner,
  Card,
  Divider,
  Footnote,
  LinkButton,
  ListRow,
  RowGroup,
  Section,
  Text,
  useMoney,
  ValueLine,
} from '../../components';

const REQUIRED_SHARE_LABELS = {
  1: 'A fourth',
  2: 'Half',
  3: 'Three fourths',
  4: 'All',
};

interface SafeHarborProps {
  safeHarbor: SafeHarbor;
  quarterKey: QuarterKey;
}

function getNoPaymentTitle({ amountDue, paid }: QuarterSummary): string {
  if (paid > 0) return 'Nothing more is needed now';
  return amountDue > 0 ? 'The IRS payment can wait' : 'No payment is needed';
}

function explainNoPayment(
  { safeHarbor, quarterKey: { taxYear, quarter } }: SafeHarborProps,
  money: MoneyFormatter,
): string {
  if (safeHarbor.isUnderThreshold)
    return `You’re set to owe the IRS under ${money.formatShort(ESTIMATED_TAX_THRESHOLD)} for ${taxYear}, so it can wait until you file.`;
  if (safeHarbor.isBeforeFirstIncome)
    return `You logged no business income for ${taxYear} through Q${quarter}. If the IRS asks, Form 2210 shows when it began.`;
  if (safeHarbor.annualPayment === 0)
    return `You had no tax for ${taxYear - 1}, so this year’s can wait until you file.`;
  return safeHarbor.requiredToDate === 0
    ? 'The tax withheld from wages is enough to avoid a penalty.'
    : `You’ve paid the ${money.formatShort(safeHarbor.requiredToDate)} that’s required through Q${quarter}.`;
}

function MinimumCard({
  safeHarbor,
  quarterKey: { taxYear, quarter },
}: SafeHarborProps) {
  const money = useMoney();
  const { basis, rate, withholding, earlierShortfall } = safeHarbor;
  const basisName =
    basis === 'priorYear' ? `${taxYear - 1} tax` : `expected ${taxYear} tax`;
  return (
    <Card>
      <ValueLine
        label={`${formatRate(rate)} of ${basisName}`}
        value={money.format(safeHarbor.annualPayment)}
      />
      {withholding > 0 && (
        <ValueLine
          label="Withheld from wages"
          value={money.format(-withholding)}
        />
      )}
      <Divider />
      <ValueLine
        label={`${REQUIRED_SHARE_LABELS[quarter]} of that by Q${quarter}`}
        value={money.format(safeHarbor.requiredToDate)}
      />
      <ValueLine
        label="Paid to the IRS"
        value={money.format(-safeHarbor.paidToDate)}
      />
      <Divider />
      <ValueLine
        isTotal
        label="IRS minimum"
        value={money.format(safeHarbor.minimumPayment)}
        testID="minimum-payment"
      />
      {earlierShortfall > 0 && (
        <Text variant="caption" color="caution">
          Includes {money.formatShort(earlierShortfall)} short from earlier
          quarters. Paying it stops any penalty on it from growing.
        </Text>
      )}
    </Card>
  );
}

export function SafeHarborSection({ summary }: { summary: QuarterSummary }) {
  const money = useMoney();
  const { safeHarbor, taxYear } = summary;
  const params = { year: taxYear };
  const openTaxProfile = () =>
    router.push({ pathname: '/reserve/profile', params });

  if (!safeHarbor) {
    if (!isAwaitingPayment(summary.status)) return null;
    return (
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          tone="tax"
          title="What’s the least I can send?"
          subtitle="Add a short tax profile to find out"
          onPress={openTaxProfile}
        />
      </RowGroup>
    );
  }
  return (
    <Section
      title="To avoid a penalty"
      action={<LinkButton label="Tax profile" onPress={openTaxProfile} />}
    >
      {summary.isForecastUncertain && (
        <Banner
          tone="caution"
          icon={Info}
          title="This could be off"
          message={`It rests on a guess at your ${taxYear} profit. Check that before you rely on it.`}
          onPress={() => router.push({ pathname: '/reserve/check', params })}
        />
      )}
      {safeHarbor.minimumPayment > 0 ? (
        <MinimumCard safeHarbor={safeHarbor} quarterKey={summary} />
      ) : (
        <Banner
          tone="good"
          icon={ShieldCheck}
          title={getNoPaymentTitle(summary)}
          message={explainNoPayment({ safeHarbor, quarterKey: summary }, money)}
        />
      )}
      <Footnote>
        An estimate, for federal tax only. Tax you don’t send now is still due
        when you file.
      </Footnote>
    </Section>
  );
}
