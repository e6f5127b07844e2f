import type { PeriodSummary } from '@ebbwise/core';

import { Card, Divider, useMoney, ValueLine } from '../../components';
import { listDeductions } from './deductions';

export function FormulaCard({ summary }: { summary: PeriodSummary }) {
  const money = useMoney();
  const {
    income,
    leftover,
    otherExpenses,
    otherSpending,
    leftoverAfterSpending,
  } = summary;
  return (
    <Card>
      <ValueLine
        label="Income"
        value={money.format(income)}
        testID="formula-income"
      />
      {listDeductions(summary).map(({ key, label, amount }) => (
        <ValueLine
          key={key}
          label={label}
          value={money.format(-amount)}
          valueColor={key === 'reserve' ? 'tax' : 'text'}
          testID={`formula-${key}`}
        />
      ))}
      <Divider />
      <ValueLine
        isTotal
        label="Leftover"
        value={money.format(leftover)}
        valueColor={leftover < 0 ? 'danger' : 'good'}
        testID="formula-leftover"
      />
      {otherExpenses.length > 0 && (
        <>
          <ValueLine
            label="Other spending"
            value={money.format(-otherSpending)}
          />
          <Divider />
          <ValueLine
            isTotal
            label="Left after spending"
            value={money.format(leftoverAfterSpending)}
            valueColor={leftoverAfterSpending < 0 ? 'danger' : 'text'}
            testID="formula-after-spending"
          />
        </>
      )}
    </Card>
  );
}
