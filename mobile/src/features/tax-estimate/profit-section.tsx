import {
  type CalendarDate,
  formatDate,
  type MoneyFormatter,
  type RateCheck,
} from '@ebbwise/core';

import {
  Card,
  Divider,
  Section,
  Text,
  useMoney,
  ValueLine,
} from '../../components';
import { useToday } from '../../store';
import { ProfitOverrideLink } from './profit-override-link';

function describeBasis(
  { hasEnded, estimate }: RateCheck,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  const { runRate, profitToDate } = estimate.forecast;
  if (estimate.profile.profitOverride !== null)
    return `Your own figure. What you’ve logged comes to ${money.formatRounded(profitToDate)}.`;
  if (hasEnded || !runRate)
    return 'From what you’ve logged. Meals count at half.';
  const outlierNote = runRate.hasIncomeOutlier
    ? ' Your one unusually large payment isn’t expected to repeat.'
    : '';
  return `At your pace since ${formatDate(runRate.window.start, today)}.${outlierNote} Meals count at half.`;
}

export function ProfitSection({ check }: { check: RateCheck }) {
  const money = useMoney();
  const today = useToday();
  const { forecast, profile } = check.estimate;
  return (
    <Section
      title="The profit it’s based on"
      action={<ProfitOverrideLink label="Change" profile={profile} />}
    >
      <Card>
        {profile.profitOverride === null && (
          <>
            <ValueLine
              label="Income received"
              value={money.format(forecast.incomeToDate)}
            />
            {!check.hasEnded && (
              <ValueLine
                label="Still to come"
                value={money.format(forecast.remainingIncome)}
              />
            )}
            <ValueLine
              label="The year’s expenses"
              value={money.format(-forecast.deductions)}
            />
            <Divider />
          </>
        )}
        <ValueLine
          isTotal
          label={check.hasEnded ? 'Profit' : 'Expected profit'}
          value={money.format(forecast.profit)}
          testID="expected-profit"
        />
        <Text variant="caption" color="muted">
          {describeBasis(check, today, money)}
        </Text>
      </Card>
    </Section>
  );
}
