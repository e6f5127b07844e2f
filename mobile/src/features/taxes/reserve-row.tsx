import { formatRate, summarizeReserveYear } from '@ebbwise/core';
import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';

import { ListRow, useMoney } from '../../components';
import { useSettings } from '../../store';
import { useYearQuery } from '../tax-year';

export function ReserveRow({ year }: { year: number }) {
  const money = useMoney();
  const { reserveRate } = useSettings();
  const { reserved } = useYearQuery(summarizeReserveYear, year);
  return (
    <ListRow
      testID="reserve-row"
      icon={Percent}
      tone="tax"
      title={`Reserving ${formatRate(reserveRate)}`}
      subtitle={`${money.formatShort(reserved)} set aside for ${year}`}
      onPress={() => router.push('/settings/reserve')}
    />
  );
}
