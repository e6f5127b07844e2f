import { sumBy } from 'es-toolkit/math';

import { memoizeByMonth, sliceByDate } from '../collections';
import { type CalendarDate, type DateRange, getYear } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { getYearToDate } from '../tax/business-year';
import { sumSpending, type Transaction } from '../transactions/transaction';
import {
  applyMileageRate,
  findMileageYear,
  getMileageRate,
  hasStandardRate,
} from './mileage-rates';
import type {
  Distance,
  MileageRate,
  Trip,
  VehicleMethod,
} from './mileage-records';

const PARKING_OR_TOLL =
  /\b(?:parking|parkmobile|spothero|tolls?|tollway|turnpike|e-?z ?pass|sunpass|fastrak)\b/i;
const PENALTY = /\b(?:fines?|citations?|violations?)\b/i;

/** The miles driven at one rate. */
interface RateSubtotal {
  rate: MileageRate;
  distance: Distance;
  amount: Cents;
}

interface VehicleTotals {
  trips: Trip[];
  distance: Distance;
  rateSubtotals: RateSubtotal[];
  /** Deductible under either method, and included in both. */
  parkingAndTolls: Cents;
  deductionByMethod: Record<VehicleMethod, Cents>;
}

export interface VehicleYear extends VehicleTotals {
  method: VehicleMethod;
  isMethodChosen: boolean;
  /** `provisional` is another year's standard rate, for lack of this year's. */
  rateSource: 'standard' | 'custom' | 'provisional';
}

function isParkingOrToll({ note }: Transaction): boolean {
  return PARKING_OR_TOLL.test(note) && !PENALTY.test(note);
}

/** Rounds once per rate, as the tax form does, rather than once per trip. */
function listRateSubtotals(
  ledger: Ledger,
  trips: readonly Trip[],
): RateSubtotal[] {
  const distanceByRate = new Map<MileageRate, Distance>();
  for (const { date, distance } of trips) {
    const rate = getMileageRate(ledger, date);
    distanceByRate.set(rate, (distanceByRate.get(rate) ?? 0) + distance);
  }
  return Array.from(distanceByRate, ([rate, distance]) => ({
    rate,
    distance,
    amount: applyMileageRate(distance, rate),
  }));
}

const listCarExpenses = memoizeByMonth((transactions: readonly Transaction[]) =>
  transactions.filter(
    ({ tag, categoryId }) => categoryId === 'carAndTruck' && tag === 'business',
  ),
);

function getVehicleTotals(ledger: Ledger, range: DateRange): VehicleTotals {
  const trips = sliceByDate(ledger.trips, range);
  const rateSubtotals = listRateSubtotals(ledger, trips);
  const carExpenses = sliceByDate(listCarExpenses(ledger.transactions), range);
  const parkingAndTolls = sumSpending(carExpenses.filter(isParkingOrToll));
  return {
    trips,
    distance: sumBy(rateSubtotals, ({ distance }) => distance),
    rateSubtotals,
    parkingAndTolls,
    deductionByMethod: {
      standard: sumAmounts(rateSubtotals) + parkingAndTolls,
      actual: sumSpending(carExpenses),
    },
  };
}

/** Returns both methods' figures for `year` through `today`, and the method in force. */
export function summarizeVehicleYear(
  ledger: Ledger,
  year: number,
  today: CalendarDate,
): VehicleYear {
  const totals = getVehicleTotals(ledger, getYearToDate(year, today));
  const { standard, actual } = totals.deductionByMethod;
  const { method = null, customRate = null } =
    findMileageYear(ledger, year) ?? {};
  const isStandardLarger = totals.trips.length > 0 && standard > actual;
  const builtInSource = hasStandardRate(year) ? 'standard' : 'provisional';
  return {
    ...totals,
    method: method ?? (isStandardLarger ? 'standard' : 'actual'),
    isMethodChosen: method !== null,
    rateSource: customRate === null ? builtInSource : 'custom',
  };
}

/** Returns Schedule C line 9 for `range`, which must lie within one tax year. */
export function getVehicleDeduction(ledger: Ledger, range: DateRange): Cents {
  const { method } = summarizeVehicleYear(
    ledger,
    getYear(range.start),
    range.end,
  );
  return getVehicleTotals(ledger, range).deductionByMethod[method];
}
