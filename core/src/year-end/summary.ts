import { groupBy } from 'es-toolkit/array';

import { sliceByDate } from '../collections';
import {
  type CalendarDate,
  type DateRange,
  getMonth,
  getYear,
  getYearRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { summarizeVehicleYear, type VehicleYear } from '../mileage';
import type { Cents } from '../money';
import {
  type BusinessMonth,
  getTaxCategory,
  getYearToDate,
  listBusinessMonths,
  listBusinessTransactions,
  summarizeBusiness,
} from '../tax/business-year';
import { type CategoryDeduction, getDeductibleProfit } from '../tax/deductions';
import type { TaxPayment } from '../tax/tax-records';
import { CATEGORY_LABELS, type Transaction } from '../transactions';
import { CATEGORY_IDS_IN_FORM_ORDER, getScheduleCLine } from './schedule-c';

export interface SummaryCategory extends CategoryDeduction {
  label: string;
  /** Its line on Schedule C. */
  line: string;
  expenses: SummaryExpense[];
}

interface SummaryExpense {
  date: CalendarDate;
  description: string;
  /** Negative for a refund. */
  amount: Cents;
}

/** The figures of both the PDF and the CSV. It holds nothing personal. */
export interface YearEndSummary {
  year: number;
  /** Ends today for the current year. */
  range: DateRange;
  preparedOn: CalendarDate;
  businessName: string;
  currency: string;
  income: Cents;
  expenses: Cents;
  profit: Cents;
  deductions: Cents;
  scheduleCProfit: Cents;
  categories: SummaryCategory[];
  months: BusinessMonth[];
  vehicle: VehicleYear;
  /** Selected by tax year, so those made in the following January are included. */
  payments: TaxPayment[];
}

function toSummaryExpense({
  date,
  note,
  amount,
  isRefund,
}: Transaction): SummaryExpense {
  return isRefund
    ? { date, description: `${note} (refund)`.trim(), amount: -amount }
    : { date, description: note, amount };
}

export function summarizeYearEnd(
  ledger: Ledger,
  year: number,
  today: CalendarDate,
): YearEndSummary {
  const range = getYearToDate(year, today);
  const { income, expenses, profit } = summarizeBusiness(ledger, range);
  const deductibleProfit = getDeductibleProfit(ledger, range);
  const transactionsByCategory: Partial<Record<string, Transaction[]>> =
    groupBy(
      listBusinessTransactions(ledger, range),
      (transaction) => getTaxCategory(transaction) ?? 'income',
    );
  const categories = CATEGORY_IDS_IN_FORM_ORDER.flatMap((id) => {
    const deduction = deductibleProfit.categories.find(
      ({ categoryId }) => categoryId === id,
    );
    if (!deduction) return [];
    return {
      ...deduction,
      label: CATEGORY_LABELS[id],
      line: getScheduleCLine(id, year),
      expenses: transactionsByCategory[id]?.map(toSummaryExpense) ?? [],
    };
  });

  return {
    year,
    range,
    preparedOn: today,
    businessName: ledger.settings.businessName,
    currency: ledger.settings.currency,
    income,
    expenses,
    profit,
    deductions: deductibleProfit.deductions,
    scheduleCProfit: deductibleProfit.profit,
    categories,
    months: listBusinessMonths(ledger, year, today).filter(
      ({ month }) => month <= getMonth(range.end),
    ),
    vehicle: summarizeVehicleYear(ledger, year, today),
    payments: ledger.taxPayments.filter(({ taxYear }) => taxYear === year),
  };
}

/** From January to April, returns last year if it has anything to summarize. Otherwise null. */
export function findYearToFile(
  ledger: Ledger,
  today: CalendarDate,
): number | null {
  if (today > `${getYear(today)}-04-30`) return null;
  const year = getYear(today) - 1;
  const range = getYearRange(year);
  const hasRecords =
    listBusinessTransactions(ledger, range).length > 0 ||
    sliceByDate(ledger.trips, range).length > 0 ||
    ledger.taxPayments.some(({ taxYear }) => taxYear === year);
  return hasRecords ? year : null;
}
