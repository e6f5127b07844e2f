import { formatMiles } from '@ebbwise/core';

import { HeroCard, formatCount, LeadAmount, Text } from '../../components';
import type { VehicleYearProps } from './vehicle-year-props';

export function DeductionCard({ year, vehicleYear }: VehicleYearProps) {
  const { trips, distance, method, deductionByMethod } = vehicleYear;
  return (
    <HeroCard>
      <Text variant="caption" color="onHeroMuted">
        Car deduction · {year}
      </Text>
      <LeadAmount amount={deductionByMethod[method]} testID="car-deduction" />
      <Text variant="caption" color="onHeroMuted">
        {formatMiles(distance)} in {formatCount(trips.length, 'trip')}
        {method === 'actual' && ' · using actual costs'}
      </Text>
    </HeroCard>
  );
}
