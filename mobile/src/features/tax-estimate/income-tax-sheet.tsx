import type { YearEstimate } from '@ebbwise/core';

import {
  Card,
  Divider,
  Footnote,
  Sheet,
  useMoney,
  ValueLine,
} from '../../components';

interface IncomeTaxSheetProps {
  estimate: YearEstimate;
  onClose: () => void;
}

export function IncomeTaxSheet({ estimate, onClose }: IncomeTaxSheetProps) {
  const money = useMoney();
  const { household, baseline, forecast, incomeTax } = estimate;
  const hasWages = household.wages > 0;
  const lines = [
    { label: 'Wages', amount: household.wages },
    {
      label: 'Half of self-employment tax',
      amount: -household.halfSeDeduction,
    },
    {
      label: 'Retirement contributions',
      amount: -household.retirementDeduction,
    },
    { label: 'Health premiums', amount: -household.healthDeduction },
    { label: 'Standard deduction', amount: -household.standardDeduction },
    { label: 'Business income deduction', amount: -household.qbiDeduction },
  ].filter(({ amount }) => amount !== 0);

  return (
    <Sheet title="Federal income tax" onClose={onClose}>
      <Card>
        <ValueLine
          label="Business profit"
          value={money.formatRounded(forecast.profit)}
        />
        {lines.map(({ label, amount }) => (
          <ValueLine
            key={label}
            label={label}
            value={money.formatRounded(amount)}
          />
        ))}
        <Divider />
        <ValueLine
          isTotal
          label="Taxable income"
          value={money.formatRounded(household.taxableIncome)}
        />
      </Card>
      <Card>
        {hasWages && (
          <>
            <ValueLine
              label="Income tax on that"
              value={money.formatRounded(household.incomeTaxBeforeCredits)}
            />
            <ValueLine
              label="Owed on wages alone"
              value={money.formatRounded(-baseline.incomeTaxBeforeCredits)}
            />
            <Divider />
          </>
        )}
        <ValueLine
          isTotal
          label={hasWages ? 'Your business adds' : 'Income tax on that'}
          value={money.formatRounded(incomeTax)}
          valueColor="tax"
        />
      </Card>
      <Footnote>
        Each line is rounded to the dollar. Self-employment tax is separate:
        about 14% of profit, and less at high incomes.
      </Footnote>
    </Sheet>
  );
}
