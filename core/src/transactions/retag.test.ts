import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { updateSettings } from '../settings';
import { retagTransactions } from './retag';

const SUPPLIES = { tag: 'business', categoryId: 'supplies' };

test('only the selected expenses take the tag and category', () => {
  const builder = new LedgerBuilder('2026-11-20');
  const ids = new Set([builder.addExpense(10_00), builder.addExpense(20_00)]);
  builder.addExpense(30_00);
  builder.commit(retagTransactions, { ids, ...SUPPLIES });
  expect(builder.ledger.transactions).toMatchObject([
    SUPPLIES,
    SUPPLIES,
    { tag: 'personal' },
  ]);
});

test('income retagged as business reserves at the rate of its creation', () => {
  const builder = new LedgerBuilder('2026-11-20');
  const ids = new Set([builder.addIncome(1000_00, { tag: 'personal' })]);
  builder.commit(updateSettings, { reserveRate: 40_00 });
  builder.commit(retagTransactions, { ids, ...SUPPLIES });
  expect(builder.ledger.transactions).toMatchObject([
    { reserveAmount: 250_00, categoryId: null },
  ]);
});
