import {
  checkReserveRate,
  FILING_STATUS_LABELS,
  formatRate,
  type YearEstimate,
} from '@ebbwise/core';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import UserRound from 'lucide-react-native/icons/user-round';

import {
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  useMoney,
} from '../../components';
import { useSettings } from '../../store';
import { useYearParam, useYearQuery } from '../tax-year';
import { AddedTaxSection } from './added-tax-section';
import { EstimateNotes } from './estimate-notes';
import { ForecastWarnings } from './forecast-warnings';
import { ProfitSection } from './profit-section';
import {
  CatchUpCard,
  ReleaseCard,
  SuggestedRateCard,
} from './suggestion-cards';
import { VerdictCard } from './verdict-card';

function openTaxProfile(year: number): void {
  router.push({ pathname: '/reserve/profile', params: { year } });
}

function NoProfileState({ year }: { year: number }) {
  const { reserveRate } = useSettings();
  return (
    <EmptyState
      icon={Scale}
      tone="tax"
      title={`Is ${formatRate(reserveRate)} right for you?`}
      message={`Answer a few questions to compare it with an estimate of your US tax for ${year}. It’s worked out on your phone.`}
    >
      <Button label="Check my rate" onPress={() => openTaxProfile(year)} />
    </EmptyState>
  );
}

function ProfileCard({ estimate }: { estimate: YearEstimate }) {
  const money = useMoney();
  const { filingStatus, stateRate, taxYear } = estimate.profile;
  const { wages } = estimate.household;
  const details = compact([
    FILING_STATUS_LABELS[filingStatus],
    wages > 0 && `${money.formatRounded(wages)} wages`,
    stateRate > 0 && `${formatRate(stateRate)} state`,
  ]);
  return (
    <RowGroup>
      <ListRow
        icon={UserRound}
        tone="tax"
        title="Tax profile"
        subtitle={details.join(' · ')}
        onPress={() => openTaxProfile(taxYear)}
      />
    </RowGroup>
  );
}

export function RateCheckScreen() {
  const year = useYearParam();
  const check = useYearQuery(checkReserveRate, year);
  return (
    <Screen title="Is my rate right?">
      {check ? (
        <>
          <VerdictCard check={check} />
          <ForecastWarnings check={check} />
          <SuggestedRateCard check={check} />
          <CatchUpCard year={year} />
          <ReleaseCard check={check} />
          {check.status !== 'noIncome' && (
            <>
              <AddedTaxSection estimate={check.estimate} />
              <ProfitSection check={check} />
            </>
          )}
          <ProfileCard estimate={check.estimate} />
          <EstimateNotes year={year} />
        </>
      ) : (
        <NoProfileState year={year} />
      )}
    </Screen>
  );
}
