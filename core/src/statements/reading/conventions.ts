import { type CalendarDate, countDaysBetween } from '../../dates';
import { normalizeWords } from '../text';
import type { RawRow, RawStatement } from './fields';
import {
  type DecimalMark,
  findDecimalMark,
  findDirectionSuffix,
  parseStatementAmount,
} from './parse-amount';
import { parseStatementDate } from './parse-date';
import type { DateOrder, Direction, ReadOptions } from './read-options';
import type { StatementQuestion } from './statement';
import {
  CARD_PAYMENT_RECEIVED,
  INCOME_DESCRIPTION,
  MONEY_IN_TYPE,
  MONEY_OUT_TYPE,
} from './vocabulary';

const MAX_SAMPLE_COUNT = 300;

/** How one file writes its values. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark | undefined;
  /** `byType`: amounts are unsigned, and the type column gives each direction. */
  positiveDirection: Direction | 'byType';
  /** True if debits are written as positive, which makes a negative one a reversal. */
  areDebitsPositive: boolean;
  questions: StatementQuestion[];
}

interface Inference<Value> {
  value: Value;
  isAmbiguous?: boolean;
}

export function findTypeDirection(typeWords: string): Direction | null {
  if (MONEY_IN_TYPE.test(typeWords)) return 'in';
  return MONEY_OUT_TYPE.test(typeWords) ? 'out' : null;
}

function countSpanDays(dates: readonly CalendarDate[]): number {
  const [first = '', ...laterDates] = [...dates].sort();
  return countDaysBetween(first, laterDates.at(-1) ?? first);
}

function inferDateOrder({ rows, profile }: RawStatement): Inference<DateOrder> {
  const texts = [...new Set(rows.map(({ fields }) => fields.date ?? ''))];
  const parseDates = (order: DateOrder) =>
    texts.flatMap((text) => parseStatementDate(text, order) ?? []);
  const monthFirst = parseDates('monthFirst');
  const dayFirst = parseDates('dayFirst');

  if (dayFirst.length > monthFirst.length) return { value: 'dayFirst' };
  if (
    dayFirst.length < monthFirst.length ||
    dayFirst.join() === monthFirst.join()
  ) {
    return { value: 'monthFirst' };
  }
  if (texts.some((text) => /^\d+\.\d+\./.test(text))) {
    return { value: 'dayFirst', isAmbiguous: true };
  }
  // Known sources write the month first, unless a spreadsheet has rewritten the file.
  const isAmbiguous =
    !profile || countSpanDays(dayFirst) < countSpanDays(monthFirst);
  return { value: 'monthFirst', isAmbiguous };
}

/** Returns what a positive number means, if the wording of this row shows it. */
function findSignEvidence({ fields }: RawRow): Direction | null {
  const { amount: amountText = '', type = '', description = '' } = fields;
  // Where only credits are marked, the unmarked amounts are debits, and conversely.
  const suffix = findDirectionSuffix(amountText);
  if (suffix) return reverseDirection(suffix);

  const amount = parseStatementAmount(amountText);
  if (!amount) return null;
  const words = normalizeWords(description);
  const isMoneyIn =
    CARD_PAYMENT_RECEIVED.test(words) ||
    (amount > 0 && INCOME_DESCRIPTION.test(words));
  const direction =
    findTypeDirection(normalizeWords(type)) ?? (isMoneyIn ? 'in' : null);
  if (!direction) return null;
  return amount > 0 ? direction : reverseDirection(direction);
}

function reverseDirection(direction: Direction): Direction {
  return direction === 'in' ? 'out' : 'in';
}

function countSigns(rows: readonly RawRow[], field: 'amount' | 'debit') {
  const amounts = rows.flatMap(({ fields }) =>
    fields[field] ? (parseStatementAmount(fields[field]) ?? []) : [],
  );
  return {
    positiveCount: amounts.filter((amount) => amount > 0).length,
    negativeCount: amounts.filter((amount) => amount < 0).length,
  };
}

function inferPositiveDirection({
  rows,
  profile,
}: RawStatement): Inference<Conventions['positiveDirection']> {
  if (profile?.positiveDirection) return { value: profile.positiveDirection };

  const { positiveCount, negativeCount } = countSigns(rows, 'amount');
  if (positiveCount + negativeCount === 0) return { value: 'in' };
  const typedRows = rows.filter(({ fields }) =>
    findTypeDirection(normalizeWords(fields.type ?? '')),
  );
  if (negativeCount === 0 && typedRows.length > positiveCount / 2) {
    return { value: 'byType' };
  }

  // Most rows of any account are spending.
  const isMostlyNegative = negativeCount > positiveCount;
  const evidence = new Set(rows.map(findSignEvidence));
  if (evidence.has('out')) {
    const isContradicted = evidence.has('in') || isMostlyNegative;
    const hasUnmarkedAmount = rows.some(
      ({ fields }) => fields.amount && !findDirectionSuffix(fields.amount),
    );
    return isContradicted
      ? { value: 'in', isAmbiguous: hasUnmarkedAmount }
      : { value: 'out' };
  }
  const hasBalance = rows.some(({ fields }) => fields.balance);
  const isBankAccount = hasBalance && negativeCount > 0;
  return {
    value: 'in',
    isAmbiguous: !evidence.has('in') && !isMostlyNegative && !isBankAccount,
  };
}

/** Infers the conventions from rows spread evenly through the file. */
export function inferConventions(
  raw: RawStatement,
  options: ReadOptions,
): Conventions {
  const stride = Math.ceil(raw.rows.length / MAX_SAMPLE_COUNT);
  // Totals and headings have no digit in the date column, and are no evidence.
  const rows = raw.rows.filter(
    ({ fields }, index) => index % stride === 0 && /\d/.test(fields.date ?? ''),
  );
  const questions: StatementQuestion[] = [];
  const resolveInference = <Value>(
    question: StatementQuestion,
    { value, isAmbiguous }: Inference<Value>,
    answer: Value | undefined,
  ): Value => {
    if (isAmbiguous && answer === undefined) questions.push(question);
    return answer ?? value;
  };

  const direction = inferPositiveDirection({ ...raw, rows });
  const debitSigns = countSigns(rows, 'debit');
  return {
    dateOrder: resolveInference(
      'dateOrder',
      inferDateOrder({ ...raw, rows }),
      options.dateOrder,
    ),
    positiveDirection: resolveInference(
      'positiveDirection',
      direction,
      direction.value === 'byType' ? undefined : options.positiveDirection,
    ),
    decimalMark: rows
      .map(({ fields }) =>
        findDecimalMark(fields.amount ?? fields.debit ?? fields.credit ?? ''),
      )
      .find(Boolean),
    areDebitsPositive: debitSigns.positiveCount > debitSigns.negativeCount,
    questions,
  };
}
