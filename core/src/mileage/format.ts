import type { Distance, MileageRate } from './mileage-records';

const distanceFormat = new Intl.NumberFormat('en-US');

/** `1,204.5` */
export function formatDistance(distance: Distance): string {
  return distanceFormat.format(distance / 100);
}

/** `1 mile`, `1,204.5 miles` */
export function formatMiles(distance: Distance): string {
  return `${formatDistance(distance)} ${distance === 1_00 ? 'mile' : 'miles'}`;
}

/** `72.5¢` */
export function formatMileageRate(rate: MileageRate): string {
  return `${rate / 100}¢`;
}
