import type { CategoryId } from '../transactions/classification';

/** In the order of the 2025 form. */
const CATEGORY_LINES: Record<CategoryId, string> = {
  advertising: '8',
  carAndTruck: '9',
  contractLabor: '11',
  insurance: '15',
  legalAndProfessional: '17',
  officeExpense: '18',
  rentOrLease: '20',
  supplies: '22',
  travel: '24a',
  meals: '24b',
  utilities: '25',
  phoneAndInternet: '25',
  software: '27b',
  other: '27b',
  homeOffice: '30',
};

export const GROSS_RECEIPTS_LINE = '1';
export const NET_PROFIT_LINE = '31';

export const CATEGORY_IDS_IN_FORM_ORDER = Object.keys(
  CATEGORY_LINES,
) as CategoryId[];

export function getScheduleCLine(categoryId: CategoryId, year: number): string {
  const line = CATEGORY_LINES[categoryId];
  // "Other expenses" moved from line 27a to 27b in 2025.
  return line === '27b' && year < 2025 ? '27a' : line;
}
