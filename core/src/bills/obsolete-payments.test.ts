import fc from 'fast-check';

import { amountArbitrary } from '../../../test/support/arbitraries';
import {
  createManualBuilder,
  createWeeklyBuilder,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { addDays } from '../dates';
import { recurrenceSchema } from './bill';
import { deleteBill } from './bill-rules';
import { removeObsoletePayments } from './obsolete-payments';

test('on a single device, no edit or deletion of a bill makes a payment obsolete', () => {
  const editArbitrary = fc.record({
    elapsedDays: fc.nat(45),
    dueInDays: fc.integer({ min: -40, max: 40 }),
    amount: amountArbitrary,
    recurrence: fc.constantFrom(...recurrenceSchema.options),
    isActive: fc.boolean(),
    isAutopay: fc.constantFrom(true, true, false),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(createWeeklyBuilder, createManualBuilder),
      fc.array(editArbitrary),
      (createBuilder, edits) => {
        const builder = createBuilder();
        for (const { elapsedDays, dueInDays, ...terms } of edits) {
          const nextDue = addDays(builder.today, dueInDays);
          builder.addBill(terms.amount, nextDue, { id: 'rent', ...terms });
          expect(removeObsoletePayments(builder.ledger).remove).toEqual([]);
          openAppOn(builder, addDays(builder.today, elapsedDays));
        }
        builder.commit(deleteBill, 'rent');

        expect(removeObsoletePayments(builder.ledger).remove).toEqual([]);
      },
    ),
  );
});
