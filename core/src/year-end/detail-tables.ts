import { uniqBy } from 'es-toolkit/array';

import { formatMonth } from '../dates';
import { formatDistance } from '../mileage';
import type { BusinessTotals } from '../tax/business-year';
import { formatQuarter } from '../tax/quarter-dates';
import { formatPaymentTotals } from './first-page-tables';
import type { ReportTable } from './report';
import type { ReportFormatter } from './report-formatter';
import type { YearEndSummary } from './summary';

const DATE_COLUMN = { title: 'Date', width: 15 };

export function createMonthTable(
  summary: YearEndSummary,
  { formatAmount }: ReportFormatter,
): ReportTable {
  const formatTotals = ({
    income,
    expenses,
    profit,
  }: Omit<BusinessTotals, 'categories'>) =>
    [income, expenses, profit].map(formatAmount);
  const monthRows = summary.months.map((month) => ({
    cells: [formatMonth(month.month), ...formatTotals(month)],
  }));
  const totalRow = {
    cells: ['Total', ...formatTotals(summary)],
    isTotal: true,
  };
  return {
    title: 'Income by month',
    columns: [
      { title: 'Month', width: 40 },
      { title: 'Gross receipts', width: 20, isNumeric: true },
      { title: 'Expenses', width: 20, isNumeric: true },
      { title: 'Profit or loss', width: 20, isNumeric: true },
    ],
    groups: [{ rows: [...monthRows, totalRow] }],
  };
}

export function createExpenseTable(
  summary: YearEndSummary,
  { formatAmount, formatDate }: ReportFormatter,
): ReportTable {
  const title = 'Itemized expenses';
  const categories = summary.categories.filter(
    ({ expenses }) => expenses.length > 0,
  );
  if (categories.length === 0)
    return {
      title,
      columns: [],
      groups: [],
      note: 'No business expenses were recorded.',
    };

  const createTotalRow = (label: string, amount: number) => ({
    cells: ['', label, formatAmount(amount)],
    isTotal: true,
  });
  const categoryGroups = categories.map((category) => ({
    heading: `${category.label} · line ${category.line}`,
    rows: [
      ...category.expenses.map(({ date, description, amount }) => ({
        cells: [formatDate(date), description, formatAmount(amount)],
      })),
      createTotalRow(`Total ${category.label.toLowerCase()}`, category.amount),
    ],
  }));
  return {
    title,
    columns: [
      DATE_COLUMN,
      { title: 'Description', width: 65 },
      { title: 'Amount', width: 20, isNumeric: true },
    ],
    groups: [
      ...categoryGroups,
      { rows: [createTotalRow('Grand total', summary.expenses)] },
    ],
  };
}

/** Returns null if no trips were logged. */
export function createTripTable(
  { vehicle }: YearEndSummary,
  { formatDate }: ReportFormatter,
): ReportTable | null {
  if (vehicle.trips.length === 0) return null;
  const tripRows = vehicle.trips.map(({ date, purpose, distance }) => ({
    cells: [formatDate(date), purpose, formatDistance(distance)],
  }));
  const totalRow = {
    cells: ['', 'Total miles', formatDistance(vehicle.distance)],
    isTotal: true,
  };
  return {
    title: 'Mileage log',
    columns: [
      DATE_COLUMN,
      { title: 'Purpose', width: 65 },
      { title: 'Miles', width: 20, isNumeric: true },
    ],
    groups: [{ rows: [...tripRows, totalRow] }],
  };
}

/** Returns null if the first page already shows each payment by itself. */
export function createPaymentTable(
  { payments }: YearEndSummary,
  formatter: ReportFormatter,
): ReportTable | null {
  const quarterCount = uniqBy(payments, ({ quarter }) => quarter).length;
  if (payments.length === quarterCount) return null;
  const rows = payments.map((payment) => ({
    cells: [
      formatter.formatDate(payment.date),
      formatQuarter(payment),
      ...formatPaymentTotals([payment], formatter),
    ],
  }));
  return {
    title: 'Itemized estimated tax payments',
    columns: [
      DATE_COLUMN,
      { title: 'Quarter', width: 45 },
      { title: 'Federal', width: 20, isNumeric: true },
      { title: 'State', width: 20, isNumeric: true },
    ],
    groups: [{ rows }],
  };
}
