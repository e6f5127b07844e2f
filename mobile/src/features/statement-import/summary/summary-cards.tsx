import { formatDate, type ImportSummary } from '@ebbwise/core';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';

import {
  Banner,
  Card,
  HeroCard,
  Footnote,
  formatCount,
  LeadAmount,
  Section,
  Text,
  useMoney,
  ValueLine,
} from '../../../components';
import { useToday } from '../../../store';
import { GoalChangeBanner } from './goal-change-banner';

const SUBTOTAL_LABELS = [
  ['income', 'income payment'],
  ['businessExpenses', 'business expense'],
  ['personalExpenses', 'personal expense'],
  ['refunds', 'refund'],
  ['taxPayments', 'tax payment'],
] as const;

interface SummaryCardsProps {
  summary: ImportSummary;
  problemCount: number;
}

export function SummaryCards({ summary, problemCount }: SummaryCardsProps) {
  const money = useMoney();
  const today = useToday();
  const { balanceBefore, balanceAfter, reserve, coveringCheckDate } = summary;
  const counts = Object.entries({
    'Bills marked paid': summary.settledBillCount,
    'Expected income received': summary.receivedIncomeCount,
    'New bills': summary.newBillCount,
    'Autopaid since this file': summary.autopaidCount,
    'Bank rows this file replaces': summary.supersededCount,
    'Already in Ebbwise': summary.knownCount,
    'Rows left out': summary.excludedCount,
    'Couldn’t be read': problemCount,
  }).filter(([, count]) => count > 0);

  return (
    <>
      <HeroCard>
        <Text variant="caption" color="onHeroMuted">
          Balance after this import
        </Text>
        <LeadAmount amount={balanceAfter} testID="balance-after-import" />
        <Text variant="caption" color="onHeroMuted">
          {balanceAfter === balanceBefore
            ? 'The same as now'
            : `It’s ${money.format(balanceBefore)} now`}
        </Text>
      </HeroCard>
      {reserve > 0 && (
        <Banner
          tone="tax"
          icon={Landmark}
          title={`${money.format(reserve)} set aside for tax`}
          message="From the business income in this file. It stays out of your balance until that tax is paid."
        />
      )}
      <GoalChangeBanner amount={summary.goalChange} />
      {coveringCheckDate && (
        <Banner
          tone="action"
          icon={Info}
          title="Your cash isn’t counted twice"
          message={`Rows through ${formatDate(coveringCheckDate, today)} are already part of the amount you entered that day.`}
        />
      )}
      <Section title="To be added">
        <Card>
          {summary.addedCount === 0 && (
            <Text color="muted">No new transactions.</Text>
          )}
          {SUBTOTAL_LABELS.filter(([key]) => summary[key].count > 0).map(
            ([key, singular]) => (
              <ValueLine
                key={key}
                label={formatCount(summary[key].count, singular)}
                value={money.format(summary[key].amount)}
                testID={`import-${key}`}
              />
            ),
          )}
        </Card>
      </Section>
      {counts.length > 0 && (
        <Card>
          {counts.map(([label, count]) => (
            <ValueLine
              key={label}
              label={label}
              value={count.toLocaleString('en-US')}
            />
          ))}
        </Card>
      )}
      <Footnote>You can undo the whole import later.</Footnote>
    </>
  );
}
