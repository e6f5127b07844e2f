import type { BalanceBreakdown } from '@ebbwise/core';

import { Card, Divider, useMoney, ValueLine } from '../../components';

export function BalanceBreakdownCard({
  breakdown,
}: {
  breakdown: BalanceBreakdown;
}) {
  const money = useMoney();
  const { cash, reserveHeld, goalSavings, balance } = breakdown;
  return (
    <Card>
      <ValueLine
        label="All your money"
        value={money.format(cash)}
        testID="breakdown-cash"
      />
      <ValueLine
        label="Held for tax"
        value={money.format(-reserveHeld)}
        valueColor="tax"
        testID="breakdown-reserve"
      />
      <ValueLine
        label="Saved in goals"
        value={money.format(-goalSavings)}
        testID="breakdown-goals"
      />
      <Divider />
      <ValueLine
        isTotal
        label="Free to use"
        value={money.format(balance)}
        valueColor={balance < 0 ? 'danger' : 'text'}
        testID="breakdown-balance"
      />
    </Card>
  );
}
