import { formatMiles, summarizeVehicleYear } from '@ebbwise/core';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';

import { ListRow, useMoney } from '../../components';
import { useYearQuery } from '../tax-year';

export function MileageRow({ year }: { year: number }) {
  const money = useMoney();
  const { distance, method, deductionByMethod } = useYearQuery(
    summarizeVehicleYear,
    year,
  );
  const outcome =
    method === 'standard'
      ? `${money.formatRounded(deductionByMethod.standard)} deduction`
      : 'Using actual costs';
  return (
    <ListRow
      icon={Car}
      tone="tax"
      title="Mileage"
      subtitle={
        distance > 0
          ? `${formatMiles(distance)} · ${outcome}`
          : 'Work trips lower your tax'
      }
      onPress={() => router.push(`/mileage?year=${year}`)}
    />
  );
}
