import { compact } from 'es-toolkit/array';

import { getYearRange } from '../dates';
import {
  createExpenseTable,
  createMonthTable,
  createPaymentTable,
  createTripTable,
} from './detail-tables';
import {
  createMileageTable,
  createProfitTable,
  createQuarterTable,
} from './first-page-tables';
import type { Report } from './report';
import { createReportFormatter } from './report-formatter';
import type { YearEndSummary } from './summary';

export function createSummaryReport(summary: YearEndSummary): Report {
  const { year, range, businessName, currency } = summary;
  const formatter = createReportFormatter(currency);
  const { formatAmount, formatDate } = formatter;
  const title = `${year} year-end summary`;
  const period = `${formatDate(range.start)} – ${formatDate(range.end)}`;
  const hasYearEnded = range.end === getYearRange(year).end;

  return {
    title,
    subject: businessName,
    details: [
      hasYearEnded ? period : `${period} (year to date)`,
      'Cash basis',
      currency,
      `Prepared ${formatDate(summary.preparedOn)} from the owner’s records`,
    ].join(' · '),
    keyFigures: [
      { label: 'Gross receipts', value: formatAmount(summary.income) },
      { label: 'Total expenses', value: formatAmount(summary.expenses) },
      { label: 'Profit', value: formatAmount(summary.profit) },
      {
        label: 'Profit for Schedule C',
        value: formatAmount(summary.scheduleCProfit),
      },
    ],
    firstPageTables: [
      createProfitTable(summary, formatter),
      createMileageTable(summary, formatter),
      createQuarterTable(summary, formatter),
    ],
    detailTables: compact([
      createMonthTable(summary, formatter),
      createExpenseTable(summary, formatter),
      createTripTable(summary, formatter),
      createPaymentTable(summary, formatter),
    ]),
    footer: compact([businessName, title]).join(' · '),
  };
}
