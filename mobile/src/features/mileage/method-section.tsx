import {
  formatMiles,
  updateMileageYear,
  VEHICLE_METHOD_LABELS,
  VEHICLE_METHODS,
} from '@ebbwise/core';

import { Footnote, RadioList, Section, useMoney } from '../../components';
import { useCommit } from '../saving';
import type { VehicleYearProps } from './vehicle-year-props';

export function MethodSection({ year, vehicleYear }: VehicleYearProps) {
  const commit = useCommit();
  const money = useMoney();
  const { distance, parkingAndTolls, deductionByMethod } = vehicleYear;
  const sources = {
    standard: `for ${formatMiles(distance)}${parkingAndTolls > 0 ? ', parking and tolls' : ''}`,
    actual: 'of Car and truck expenses',
  };

  return (
    <Section title={`What to deduct in ${year}`}>
      <RadioList
        label="What to deduct"
        options={VEHICLE_METHODS.map((method) => ({
          value: method,
          label: VEHICLE_METHOD_LABELS[method],
          description: `${money.format(deductionByMethod[method])} ${sources[method]}`,
        }))}
        value={vehicleYear.method}
        onChange={(method) =>
          commit(updateMileageYear, { taxYear: year, method })
        }
      />
      <Footnote>
        {!vehicleYear.isMethodChosen &&
          'The larger one is used until you choose. '}
        Mileage covers fuel, repairs, car insurance and leases, so file those
        under Car and truck. Expenses there with “parking” or “toll” in the note
        count either way.
      </Footnote>
    </Section>
  );
}
