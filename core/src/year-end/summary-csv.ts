import { escapeFormula, formatCsvAmount, serializeCsv } from '../exports/csv';
import {
  type Distance,
  VEHICLE_METHOD_LABELS,
  VEHICLE_METHODS,
} from '../mileage';
import type { Cents } from '../money';
import type { IncrementalTask } from '../tasks';
import { formatQuarter } from '../tax/quarter-dates';
import { GROSS_RECEIPTS_LINE, NET_PROFIT_LINE } from './schedule-c';
import type { YearEndSummary } from './summary';

const HEADER = [
  'Section',
  'Date',
  'Schedule C line',
  'Category',
  'Description',
  'Miles',
  'Amount',
  'For Schedule C',
];

interface SummaryRow {
  section:
    | 'Totals'
    | 'Mileage'
    | 'Estimated payment'
    | 'Income by month'
    | 'Expense'
    | 'Trip';
  date?: string;
  line?: string;
  category?: string;
  description?: string;
  distance?: Distance;
  amount?: Cents;
  scheduleCAmount?: Cents;
}

function listTotalRows(summary: YearEndSummary): SummaryRow[] {
  const createRow = (
    line: string,
    category: string,
    amount: Cents,
    scheduleCAmount: Cents,
  ): SummaryRow => ({
    section: 'Totals',
    line,
    category,
    amount,
    scheduleCAmount,
  });
  const { income, expenses, deductions, profit, scheduleCProfit } = summary;
  return [
    createRow(GROSS_RECEIPTS_LINE, 'Gross receipts', income, income),
    ...summary.categories.map(({ line, label, amount, deductible }) =>
      createRow(line, label, amount, deductible),
    ),
    createRow('', 'Total expenses', expenses, deductions),
    createRow(NET_PROFIT_LINE, 'Profit or loss', profit, scheduleCProfit),
  ];
}

function listMileageRows({ vehicle }: YearEndSummary): SummaryRow[] {
  if (vehicle.trips.length === 0) return [];
  return VEHICLE_METHODS.map((method) => ({
    section: 'Mileage',
    category: VEHICLE_METHOD_LABELS[method],
    description: method === vehicle.method ? 'Used on line 9' : 'Not used',
    distance: method === 'standard' ? vehicle.distance : undefined,
    amount: vehicle.deductionByMethod[method],
  }));
}

function listPaymentRows({ payments }: YearEndSummary): SummaryRow[] {
  return payments.flatMap((payment) => {
    const row: SummaryRow = {
      section: 'Estimated payment',
      date: payment.date,
      description: formatQuarter(payment),
    };
    return [
      { ...row, category: 'Federal', amount: payment.federalAmount },
      { ...row, category: 'State', amount: payment.stateAmount },
    ].filter(({ amount }) => amount > 0);
  });
}

function listDetailRows({
  months,
  categories,
  vehicle,
}: YearEndSummary): SummaryRow[] {
  return [
    ...months.map(({ month, income }): SummaryRow => ({
      section: 'Income by month',
      date: month,
      line: GROSS_RECEIPTS_LINE,
      amount: income,
    })),
    ...categories.flatMap(({ line, label, expenses }) =>
      expenses.map((expense): SummaryRow => ({
        section: 'Expense',
        line,
        category: label,
        ...expense,
      })),
    ),
    ...vehicle.trips.map(({ date, purpose, distance }): SummaryRow => ({
      section: 'Trip',
      date,
      description: purpose,
      distance,
    })),
  ];
}

function getCells(row: SummaryRow): string[] {
  const {
    section,
    date = '',
    line = '',
    category = '',
    description = '',
  } = row;
  // Distances and amounts are both in hundredths.
  const numbers = [row.distance, row.amount, row.scheduleCAmount].map(
    (value) => (value === undefined ? '' : formatCsvAmount(value)),
  );
  return [
    section,
    date,
    line,
    category,
    escapeFormula(description),
    ...numbers,
  ];
}

/** Returns the rows of the report as one table, which a spreadsheet can filter by section. */
export function serializeSummaryCsv(
  summary: YearEndSummary,
): IncrementalTask<string> {
  const rows = [
    ...listTotalRows(summary),
    ...listMileageRows(summary),
    ...listPaymentRows(summary),
    ...listDetailRows(summary),
  ];
  return serializeCsv(HEADER, rows, getCells);
}
