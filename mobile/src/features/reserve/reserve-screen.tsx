import {
  applyRate,
  EXAMPLE_INCOME,
  formatRate,
  summarizeReserveYear,
} from '@ebbwise/core';
import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';

import {
  Footnote,
  ListRow,
  RowGroup,
  Screen,
  useMoney,
} from '../../components';
import { useSettings } from '../../store';
import { CatchUpCard, RateCheckRow } from '../tax-estimate';
import { useYearParam, useYearQuery, YearPicker } from '../tax-year';
import { AdjustmentButtons } from './adjustment-buttons';
import { HeldCard } from './held-card';
import { MovementsSection } from './movements-section';
import { SettlementCard } from './settlement-links';

export function ReserveScreen() {
  const money = useMoney();
  const year = useYearParam();
  const { reserveRate } = useSettings();
  const reserve = useYearQuery(summarizeReserveYear, year);
  const exampleReserve = applyRate(EXAMPLE_INCOME, reserveRate);

  return (
    <Screen
      title="Tax reserve"
      actions={
        <YearPicker
          year={year}
          onChange={(selectedYear) => router.setParams({ year: selectedYear })}
        />
      }
    >
      <HeldCard year={year} reserve={reserve} />
      {!reserve.isSettled && (
        <AdjustmentButtons year={year} held={reserve.held} />
      )}
      <SettlementCard year={year} reserve={reserve} />
      <RowGroup>
        <ListRow
          icon={Percent}
          tone="tax"
          title="Rate on new income"
          subtitle={`${money.formatShort(exampleReserve)} per ${money.formatShort(EXAMPLE_INCOME)}`}
          value={formatRate(reserveRate)}
          hasChevron
          onPress={() => router.push('/reserve/rate')}
        />
        <RateCheckRow year={year} />
      </RowGroup>
      <CatchUpCard year={year} />
      <MovementsSection key={year} movements={reserve.movements} />
      <Footnote>
        Ebbwise doesn’t move money between your accounts. It keeps the reserve
        out of your balance, so that you don’t spend it.
      </Footnote>
    </Screen>
  );
}
