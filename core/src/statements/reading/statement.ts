import type { CalendarDate } from '../../dates';
import type { Cents } from '../../money';
import type { CategoryId, Tag } from '../../transactions/classification';
import type { ProcessorId } from '../processors';
import type { ColumnAssignment } from './read-options';

export const MAX_STATEMENT_BYTES = 20 * 1024 * 1024;
export const MAX_STATEMENT_ROWS = 100_000;

export const STATEMENT_REFUSALS = {
  empty: 'This file is empty. Download the statement again and choose that.',
  tooLarge:
    'This file is over 20 MB. Download a shorter date range and import it in parts.',
  tooManyRows:
    'This file has over 100,000 rows. Download a shorter date range and import it in parts.',
  notStatement:
    'This does not look like a statement. Choose a CSV, OFX, QFX or QBO file from your bank, not a PDF. From a spreadsheet, save as “CSV UTF-8”.',
};

export type StatementRefusal = keyof typeof STATEMENT_REFUSALS;

export interface StatementRow {
  /** The 1-based line on which the row starts. */
  line: number;
  date: CalendarDate;
  /** The row's other date, where the file has a purchase date and a posting date. */
  alternateDate: CalendarDate | null;
  /** Money in is positive. It is the gross amount, before `fee`. */
  amount: Cents;
  /** What a processor kept. Negative when it returned a fee. */
  fee: Cents;
  description: string;
  /** The other party if the file names it separately, else `description`. */
  counterparty: string;
  /** Money that moves between the user's own accounts, card payments included. */
  isTransfer: boolean;
  /** Null if the file does not say whether money in is a refund. */
  isRefund: boolean | null;
  isExpected: boolean;
  /** An ISO 4217 code, or null if the file does not state one. */
  currency: string | null;
  account: string;
  externalId: string;
  tag: Tag | null;
  categoryId: CategoryId | null;
  reserveAmount: Cents | null;
}

/** A line that produced no row, with the cause in the user's words. */
export interface StatementProblem {
  line: number;
  message: string;
  excerpt: string;
}

export interface StatementColumn {
  name: string;
  sample: string;
}

export type StatementQuestion = 'columns' | 'dateOrder' | 'positiveDirection';

export interface Statement {
  rows: StatementRow[];
  /** Lines that could not be read. A refused file has its refusal here too. */
  problems: StatementProblem[];
  /** Lines that move no money: pending or failed rows, balances and totals. */
  skipped: StatementProblem[];
  refusal: StatementRefusal | null;
  /** The options that the file leaves ambiguous. `rows` holds the likelier reading. */
  questions: StatementQuestion[];
  /** Equal for files with the same columns. */
  layoutKey: string;
  /** Empty for OFX, which has no columns to assign. */
  columns: StatementColumn[];
  assignment: ColumnAssignment;
  /** Set if this is a processor's own export. */
  processor: ProcessorId | null;
}

export function createRefusal(refusal: StatementRefusal): Statement {
  return {
    rows: [],
    problems: [{ line: 1, message: STATEMENT_REFUSALS[refusal], excerpt: '' }],
    skipped: [],
    refusal,
    questions: [],
    layoutKey: '',
    columns: [],
    assignment: {},
    processor: null,
  };
}
