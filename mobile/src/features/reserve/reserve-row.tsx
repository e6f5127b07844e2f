import { formatRate, getYear, summarizeReserveYear } from '@ebbwise/core';
import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';

import { ListRow, Pill, useMoney } from '../../components';
import { useSettings, useToday } from '../../store';
import { useYearQuery } from '../tax-year';

export function ReserveRow({ year }: { year: number }) {
  const money = useMoney();
  const { reserveRate } = useSettings();
  const isCurrentYear = year === getYear(useToday());
  const { reserved, released, isSettled } = useYearQuery(
    summarizeReserveYear,
    year,
  );
  const releaseNote =
    released > 0 ? ` · ${money.formatShort(released)} released` : '';
  return (
    <ListRow
      testID="reserve-row"
      icon={Percent}
      tone="tax"
      title={
        isCurrentYear ? `Reserving ${formatRate(reserveRate)}` : 'Tax reserve'
      }
      subtitle={`${money.formatShort(reserved)} set aside for ${year}${releaseNote}`}
      accessory={isSettled && <Pill label="Settled" tone="good" />}
      onPress={() => router.push({ pathname: '/reserve', params: { year } })}
    />
  );
}
