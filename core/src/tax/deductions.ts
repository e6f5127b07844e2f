import { clamp, sumBy } from 'es-toolkit/math';

import type { DateRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { getVehicleDeduction } from '../mileage/vehicle-deduction';
import { applyRate, type BasisPoints, type Cents } from '../money';
import { type CategoryTotal, summarizeBusiness } from './business-year';

const MEALS_DEDUCTIBLE_RATE: BasisPoints = 50_00;

export interface CategoryDeduction extends CategoryTotal {
  deductible: Cents;
}

interface DeductibleProfit {
  income: Cents;
  categories: CategoryDeduction[];
  deductions: Cents;
  /** The Schedule C profit: `income` less `deductions`. */
  profit: Cents;
}

const sumDeductible = (categories: readonly CategoryDeduction[]) =>
  sumBy(categories, ({ deductible }) => deductible);

function toDeduction({ categoryId, amount }: CategoryTotal): CategoryDeduction {
  const deductible =
    categoryId === 'meals' ? applyRate(amount, MEALS_DEDUCTIBLE_RATE) : amount;
  return { categoryId, amount, deductible };
}

/** Standard mileage replaces the car's expenses, and applies even if there are none. */
function applyVehicleDeduction(
  categories: readonly CategoryDeduction[],
  deductible: Cents,
): CategoryDeduction[] {
  const isVehicle = ({ categoryId }: CategoryTotal) =>
    categoryId === 'carAndTruck';
  if (deductible > 0 && !categories.some(isVehicle))
    return [
      ...categories,
      { categoryId: 'carAndTruck', amount: 0, deductible },
    ];
  return categories.map((category) =>
    isVehicle(category) ? { ...category, deductible } : category,
  );
}

/** The home office deduction cannot create or increase a loss, so apply this last. */
function limitHomeOffice(
  categories: readonly CategoryDeduction[],
  income: Cents,
): CategoryDeduction[] {
  const loss = sumDeductible(categories) - income;
  return categories.map((category) => {
    if (category.categoryId !== 'homeOffice') return category;
    const disallowed = clamp(loss, 0, Math.max(0, category.deductible));
    return { ...category, deductible: category.deductible - disallowed };
  });
}

/** Returns the profit that is taxed. `range` must lie within one tax year. */
export function getDeductibleProfit(
  ledger: Ledger,
  range: DateRange,
): DeductibleProfit {
  const { income, categories: totals } = summarizeBusiness(ledger, range);
  const categories = limitHomeOffice(
    applyVehicleDeduction(
      totals.map(toDeduction),
      getVehicleDeduction(ledger, range),
    ),
    income,
  );
  const deductions = sumDeductible(categories);
  return { income, categories, deductions, profit: income - deductions };
}
