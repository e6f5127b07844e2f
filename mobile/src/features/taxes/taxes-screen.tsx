import { getYear } from '@ebbwise/core';
import { useState } from 'react';

import { Deferred, Footnote, RowGroup, Screen } from '../../components';
import { useToday } from '../../store';
import { MileageRow } from '../mileage';
import { PermissionOffer, useAreNotificationsOff } from '../notifications';
import { TightBanner } from '../outlook';
import { NextPaymentCard, QuarterBanner, QuarterTimeline } from '../quarters';
import { ReserveRow, SettlementBanner } from '../reserve';
import { RateCheckRow } from '../tax-estimate';
import { YearPicker } from '../tax-year';
import { LastYearOffer, SummaryActions } from '../year-end';
import { BusinessCard } from './business-card';
import { ProfitChartCard } from './profit-chart-card';

export function TaxesScreen() {
  const currentYear = getYear(useToday());
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? currentYear;
  const areNotificationsOff = useAreNotificationsOff();
  return (
    <Screen
      kind="tab"
      title="Taxes"
      actions={<YearPicker year={year} onChange={setSelectedYear} />}
    >
      {areNotificationsOff && <TightBanner />}
      <QuarterBanner />
      <NextPaymentCard />
      <QuarterTimeline selectedYear={selectedYear} />
      <SettlementBanner />
      {year === currentYear && <LastYearOffer />}
      <RowGroup>
        <ReserveRow year={year} />
        <RateCheckRow year={year} />
      </RowGroup>
      <BusinessCard year={year} />
      <Deferred>
        <PermissionOffer />
        <RowGroup>
          <MileageRow year={year} />
        </RowGroup>
        <ProfitChartCard year={year} />
        <SummaryActions year={year} />
        <Footnote>
          For US taxes. Personal income and spending are never counted here.
        </Footnote>
      </Deferred>
    </Screen>
  );
}
