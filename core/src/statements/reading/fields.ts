import type { SourceProfile } from './source-profiles';
import type { Statement } from './statement';

/** The normalized column names that mean each field, the most specific first. */
// prettier-ignore
export const FIELD_COLUMN_NAMES = {
  date: [
    'transaction date', 'trans date', 'txn date', 'date', 'datetime', 'date time', 'created',
    'created date', 'activity date', 'posting date', 'post date', 'posted date', 'date posted',
    'posted', 'booking date', 'effective date', 'value date', 'completed date', 'timestamp',
    'datum', 'buchungstag', 'fecha',
  ],
  alternateDate: ['posting date', 'post date', 'posted date', 'date posted', 'clearing date'],
  amount: [
    'gross', 'amount', 'transaction amount', 'amount total', 'gross amount', 'net amount', 'amt',
    'net', 'betrag', 'montant', 'importe', 'bedrag',
  ],
  debit: [
    'debit', 'debits', 'debit amount', 'amount debit', 'withdrawal', 'withdrawals',
    'withdrawal amount', 'outflow', 'money out', 'paid out', 'out', 'spent', 'charges',
  ],
  credit: [
    'credit', 'credits', 'credit amount', 'amount credit', 'deposit', 'deposits',
    'deposit amount', 'inflow', 'money in', 'paid in', 'in', 'received',
  ],
  fee: ['fee', 'fees', 'amount fee', 'fee amount'],
  refundedAmount: ['amount refunded'],
  balance: ['balance', 'running bal', 'running balance', 'saldo', 'solde'],
  description: [
    'description', 'transaction description', 'payee', 'payee name', 'name', 'merchant',
    'merchant name', 'counterparty', 'narrative', 'narration', 'particulars',
    'transaction details', 'memo', 'note', 'notes', 'details', 'customer description',
    'reference', 'beschreibung', 'verwendungszweck', 'libelle', 'concepto', 'descripcion',
  ],
  merchant: ['merchant', 'merchant name', 'payee', 'payee name', 'customer description'],
  sender: ['from'],
  recipient: ['to'],
  type: [
    'debit credit', 'credit debit', 'credit debit indicator', 'dr cr', 'cr dr', 'direction',
    'transaction type', 'reporting category', 'type',
  ],
  status: ['status', 'transaction status', 'state'],
  currency: ['currency', 'currency code'],
  account: ['account number', 'card no', 'account', 'account name'],
  externalId: ['transaction id', 'balance transaction id', 'fitid', 'ref id', 'id'],
  tag: ['tag', 'type'],
  category: ['category'],
  reserve: ['tax reserve'],
};

export type Field = keyof typeof FIELD_COLUMN_NAMES;

export const FIELDS = Object.keys(FIELD_COLUMN_NAMES) as Field[];

/** One CSV record or OFX transaction: its non-empty fields, still as text. */
export interface RawRow {
  line: number;
  cells: readonly string[];
  fields: Partial<Record<Field, string>>;
  /** True if an unquoted delimiter has moved values out of their columns. */
  hasExtraCells?: boolean;
}

/** What the CSV and OFX front ends produce, before any value is interpreted. */
export interface RawStatement extends Pick<
  Statement,
  'layoutKey' | 'columns' | 'assignment'
> {
  rows: RawRow[];
  profile: SourceProfile | null;
  isAssignmentUncertain: boolean;
}
