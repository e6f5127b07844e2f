import { getYear } from '@ebbwise/core';
import { useState } from 'react';

import { Footnote, RowGroup, Screen } from '../../components';
import { useToday } from '../../store';
import { YearPicker } from '../tax-year';
import { BusinessCard } from './business-card';
import { ProfitChartCard } from './profit-chart-card';
import { ReserveRow } from './reserve-row';

export function TaxesScreen() {
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? currentYear;
  return (
    <Screen
      kind="tab"
      title="Taxes"
      actions={<YearPicker year={year} onChange={setSelectedYear} />}
    >
      <RowGroup>
        <ReserveRow year={year} />
      </RowGroup>
      <BusinessCard year={year} />
      <ProfitChartCard year={year} />
      <Footnote>
        For US taxes. Personal income and spending are never counted here.
      </Footnote>
    </Screen>
  );
}
