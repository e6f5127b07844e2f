import fc from 'fast-check';

import {
  createWeeklyBuilder,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import {
  applyLedgerAction,
  ledgerActionArbitrary,
} from '../../../test/support/ledger-actions';
import { undoImport } from '../statements';

const actionsArbitrary = fc.array(ledgerActionArbitrary, {
  maxLength: 25,
  size: 'max',
});

function runActions(actions, afterEachAction = (_builder) => undefined) {
  const builder = createWeeklyBuilder();
  builder.addGoal(100_000_00);
  for (const action of actions) {
    applyLedgerAction(builder, action);
    openAppOn(builder, builder.today);
    afterEachAction(builder);
  }
  return builder;
}

test('after any action, the automatic rules settle within two runs', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      runActions(actions, (builder) => {
        openAppOn(builder, builder.today);
        const settledRecords = new Set(builder.records.values());
        openAppOn(builder, builder.today);
        const records = [...builder.records.values()];
        expect(records.filter((record) => !settledRecords.has(record))).toEqual(
          [],
        );
      });
    }),
  );
});

test('undoing every import leaves no imported row and no link', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const builder = runActions(actions);
      for (const { id } of builder.ledger.statementImports) {
        builder.commit(undoImport, id);
        openAppOn(builder, builder.today);
      }

      const { transactions, importLinks } = builder.ledger;
      const rows = transactions.filter(({ source }) => source === 'statement');
      expect([...rows, ...importLinks]).toEqual([]);
    }),
  );
});

test('undoing an import removes no record twice', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const { ledger } = runActions(actions);
      for (const { id } of ledger.statementImports) {
        const removedIds = undoImport(ledger, id).remove.map(
          (record) => record.id,
        );
        expect(removedIds).toEqual([...new Set(removedIds)]);
      }
    }),
  );
});
