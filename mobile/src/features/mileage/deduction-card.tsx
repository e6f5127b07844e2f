import { formatMiles } from '@ebbwise/core';

import { DeepCard, formatCount, LeadAmount, Text } from '../../components';
import type { VehicleYearProps } from './vehicle-year-props';

export function DeductionCard({ year, vehicleYear }: VehicleYearProps) {
  const { trips, distance, method, deductionByMethod } = vehicleYear;
  return (
    <DeepCard>
      <Text variant="caption" color="onDeepMuted">
        Car deduction · {year}
      </Text>
      <LeadAmount amount={deductionByMethod[method]} testID="car-deduction" />
      <Text variant="caption" color="onDeepMuted">
        {formatMiles(distance)} in {formatCount(trips.length, 'trip')}
        {method === 'actual' && ' · using actual costs'}
      </Text>
    </DeepCard>
  );
}
