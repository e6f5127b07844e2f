import type { VehicleYear } from '@ebbwise/core';

export interface VehicleYearProps {
  year: number;
  vehicleYear: VehicleYear;
}
