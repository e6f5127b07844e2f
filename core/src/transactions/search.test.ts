import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { filterTransactions, listNoteSuggestions } from './search';

const builder = new LedgerBuilder('2027-03-10');
builder.addIncome(2000_00, { note: 'Logo (final)', date: '2027-02-28' });
builder.addExpense(14_99, { note: 'Café Olé', date: '2027-03-01' });
builder.addExpense(146_20, {
  note: 'Paper',
  categoryId: 'supplies',
  date: '2027-03-02',
});
builder.addExpense(30_00, {
  note: 'paper',
  categoryId: 'officeExpense',
  date: '2027-03-03',
});
const { transactions } = builder.ledger;

test.each([
  [{}, ['paper', 'Paper', 'Café Olé', 'Logo (final)']],
  [{ month: '2027-02' }, ['Logo (final)']],
  [{ tag: 'personal' }, ['Café Olé']],
  [{ categoryId: 'supplies' }, ['Paper']],
  [{ source: 'invoice' }, []],
  [{ query: ' CAFE ' }, ['Café Olé']],
  [{ query: '(final' }, ['Logo (final)']],
  [{ query: '$14,99' }, ['Café Olé']],
  [{ query: '146' }, ['Paper']],
])('filterTransactions(%j) returns %j', (filter, expected) => {
  expect(
    filterTransactions(transactions, filter).map(({ note }) => note),
  ).toEqual(expected);
});

test('a repeated note is suggested once, with its latest category', () => {
  expect(listNoteSuggestions(transactions, 'expense', 'pa')).toMatchObject([
    { categoryId: 'officeExpense' },
  ]);
});

test('suggestions come from transactions of the same kind', () => {
  expect(listNoteSuggestions(transactions, 'income', '')).toMatchObject([
    { note: 'Logo (final)' },
  ]);
});
