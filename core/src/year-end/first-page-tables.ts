import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  formatDistance,
  formatMileageRate,
  VEHICLE_METHOD_LABELS,
  type VehicleMethod,
} from '../mileage';
import {
  formatQuarter,
  getQuarterDueDate,
  listQuarterKeys,
} from '../tax/quarter-dates';
import type { TaxPayment } from '../tax/tax-records';
import type { ReportRow, ReportTable } from './report';
import type { ReportFormatter } from './report-formatter';
import { GROSS_RECEIPTS_LINE, NET_PROFIT_LINE } from './schedule-c';
import type { SummaryCategory, YearEndSummary } from './summary';

/** Names the rule, if any, by which the deductible amount differs from the recorded one. */
function describeCategory({
  categoryId,
  label,
  amount,
  deductible,
}: SummaryCategory): string {
  if (categoryId === 'meals') return `${label} (50% deductible)`;
  if (amount === deductible) return label;
  return categoryId === 'carAndTruck'
    ? `${label} (standard mileage)`
    : `${label} (limited to profit)`;
}

export function createProfitTable(
  summary: YearEndSummary,
  { formatAmount }: ReportFormatter,
): ReportTable {
  const createCells = (line: string, label: string, ...amounts: number[]) => [
    line,
    label,
    ...amounts.map(formatAmount),
  ];
  const { income, expenses, deductions, profit, scheduleCProfit } = summary;
  const rows: ReportRow[] = [
    {
      cells: createCells(GROSS_RECEIPTS_LINE, 'Gross receipts', income, income),
      isTotal: true,
    },
    ...summary.categories.map((category) => ({
      cells: createCells(
        category.line,
        describeCategory(category),
        category.amount,
        category.deductible,
      ),
    })),
    {
      cells: createCells('', 'Total expenses', expenses, deductions),
      isTotal: true,
    },
    {
      cells: createCells(
        NET_PROFIT_LINE,
        'Profit or loss',
        profit,
        scheduleCProfit,
      ),
      isTotal: true,
    },
  ];
  return {
    title: 'Income and expenses',
    columns: [
      { title: 'Line', width: 8 },
      { title: 'Category', width: 52 },
      { title: 'Recorded', width: 20, isNumeric: true },
      { title: 'For Schedule C', width: 20, isNumeric: true },
    ],
    groups: [{ rows }],
  };
}

export function createMileageTable(
  { year, vehicle }: YearEndSummary,
  { formatAmount }: ReportFormatter,
): ReportTable {
  const title = 'Mileage';
  if (vehicle.trips.length === 0)
    return { title, columns: [], groups: [], note: 'No trips were logged.' };

  const createMethodRow = (method: VehicleMethod, miles: string): ReportRow => {
    const isUsed = method === vehicle.method;
    const label = `${VEHICLE_METHOD_LABELS[method]} (${isUsed ? 'used on line 9' : 'not used'})`;
    return {
      cells: [label, miles, formatAmount(vehicle.deductionByMethod[method])],
      isTotal: isUsed,
    };
  };
  const rows: ReportRow[] = [
    ...vehicle.rateSubtotals.map(({ rate, distance, amount }) => ({
      cells: [
        `Business miles at ${formatMileageRate(rate)}`,
        formatDistance(distance),
        formatAmount(amount),
      ],
    })),
    {
      cells: [
        'Parking and tolls (part of both methods)',
        '',
        formatAmount(vehicle.parkingAndTolls),
      ],
    },
    createMethodRow('standard', formatDistance(vehicle.distance)),
    createMethodRow('actual', ''),
  ];
  const rateNotes = {
    standard: undefined,
    custom: 'The mileage rate was entered by the owner.',
    provisional: `The mileage rate is that of another year. Confirm the rate for ${year}.`,
  };
  return {
    title,
    columns: [
      { title: 'Item', width: 60 },
      { title: 'Miles', width: 20, isNumeric: true },
      { title: 'Amount', width: 20, isNumeric: true },
    ],
    groups: [{ rows }],
    note: rateNotes[vehicle.rateSource],
  };
}

export function formatPaymentTotals(
  payments: readonly TaxPayment[],
  { formatAmount }: ReportFormatter,
): string[] {
  return [
    formatAmount(sumBy(payments, ({ federalAmount }) => federalAmount)),
    formatAmount(sumBy(payments, ({ stateAmount }) => stateAmount)),
  ];
}

/** Fits one line, so that the first page holds any number of payments. */
function describePaymentDates(
  payments: readonly TaxPayment[],
  { formatDate }: ReportFormatter,
): string {
  const dates = uniq(payments.map(({ date }) => formatDate(date)));
  if (dates.length === 0) return 'None recorded';
  return dates.length <= 3
    ? dates.join('; ')
    : [dates[0], dates.at(-1)].join(' to ');
}

export function createQuarterTable(
  { year, payments }: YearEndSummary,
  formatter: ReportFormatter,
): ReportTable {
  const quarterRows = listQuarterKeys(year).map((key) => {
    const quarterPayments = payments.filter(
      ({ quarter }) => quarter === key.quarter,
    );
    return {
      cells: [
        formatQuarter(key),
        formatter.formatDate(getQuarterDueDate(key)),
        describePaymentDates(quarterPayments, formatter),
        ...formatPaymentTotals(quarterPayments, formatter),
      ],
    };
  });
  const totalRow = {
    cells: ['Total paid', '', '', ...formatPaymentTotals(payments, formatter)],
    isTotal: true,
  };
  return {
    title: 'Estimated tax payments',
    columns: [
      { title: 'Quarter', width: 12 },
      { title: 'Due', width: 15 },
      { title: 'Paid on', width: 39 },
      { title: 'Federal', width: 14, isNumeric: true },
      { title: 'State', width: 20, isNumeric: true },
    ],
    groups: [{ rows: [...quarterRows, totalRow] }],
  };
}
