import { formatRate, type YearEstimate } from '@ebbwise/core';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';

import {
  Banner,
  LinkButton,
  ListRow,
  RowGroup,
  Section,
  useMoney,
} from '../../components';
import { IncomeTaxSheet } from './income-tax-sheet';

export function AddedTaxSection({ estimate }: { estimate: YearEstimate }) {
  const money = useMoney();
  const [isShowingDetail, setIsShowingDetail] = useState(false);
  const {
    profile,
    household,
    withholdingShortfall,
    expenseSavings,
    effectiveRate,
  } = estimate;

  return (
    <Section
      title="Tax your business adds"
      action={
        <LinkButton
          label="See the math"
          onPress={() => setIsShowingDetail(true)}
        />
      }
    >
      <RowGroup testID="added-tax">
        <ListRow
          title="Self-employment tax"
          subtitle="Social Security and Medicare"
          value={money.formatRounded(estimate.selfEmploymentTax)}
        />
        <ListRow
          title="Federal income tax"
          subtitle={
            household.wages > 0
              ? 'On top of the tax on wages'
              : 'After your deductions'
          }
          value={money.formatRounded(estimate.incomeTax)}
        />
        <ListRow
          title="State tax"
          subtitle={
            profile.stateRate > 0
              ? `${formatRate(profile.stateRate)} of your profit`
              : 'No state rate in your profile'
          }
          value={money.formatRounded(estimate.stateTax)}
        />
        {withholdingShortfall !== 0 && (
          <ListRow
            title="Paycheck withholding"
            subtitle={`${withholdingShortfall > 0 ? 'Less' : 'More'} than the tax on wages`}
            value={money.formatRounded(withholdingShortfall)}
          />
        )}
        <ListRow
          title="Tax to cover"
          subtitle={
            effectiveRate === null
              ? undefined
              : `${formatRate(effectiveRate)} of your business income`
          }
          value={money.formatRounded(estimate.requiredReserve)}
          valueColor="tax"
        />
      </RowGroup>
      {expenseSavings > 0 && (
        <Banner
          testID="expense-savings"
          tone="good"
          icon={TrendingDown}
          title={`Expenses cut this by ${money.formatRounded(expenseSavings)}`}
          message="Each one you log lowers your tax."
        />
      )}
      {isShowingDetail && (
        <IncomeTaxSheet
          estimate={estimate}
          onClose={() => setIsShowingDetail(false)}
        />
      )}
    </Section>
  );
}
