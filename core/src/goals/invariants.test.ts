import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  runScenario,
  scenarioArbitrary,
} from '../../../test/support/goal-actions';
import { getBalanceToday } from '../../../test/support/goal-ledgers';
import { sumAmounts } from '../money';
import { listRecentPeriods, summarizePeriod } from '../periods';
import { closeEndedPeriods } from './close-rules';
import { listGoalMovements } from './goal-movements';
import { deleteGoal } from './goal-rules';
import { listGoalStates } from './goal-states';

function assertInvariant(check) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => check(runScenario(scenario))),
    { numRuns: 40 },
  );
}

test('no goal ever passes its target or holds less than 0', () => {
  assertInvariant(({ ledger }) => {
    for (const { goal, movements } of listGoalStates(ledger)) {
      const violations = movements.filter(
        ({ saved, progress }) => saved < 0 || progress > goal.target,
      );
      expect(violations).toEqual([]);
    }
  });
});

test('no close allocates more than its leftover after other spending', () => {
  assertInvariant(({ ledger }) => {
    for (const {
      allocations,
      leftover,
      otherSpending,
    } of ledger.periodCloses) {
      expect(sumAmounts(allocations)).toBeLessThanOrEqual(
        Math.max(0, leftover - otherSpending),
      );
    }
  });
});

test('no income belongs to two closes', () => {
  assertInvariant(({ ledger }) => {
    const incomeIds = ledger.periodCloses.flatMap((close) => close.incomeIds);
    expect(incomeIds).toEqual(uniq(incomeIds));
  });
});

test('no close counts more leftover than its own incomes provide', () => {
  assertInvariant(({ ledger }) => {
    for (const { incomeIds, leftover } of ledger.periodCloses) {
      const incomes = ledger.transactions.filter(({ id }) =>
        incomeIds.includes(id),
      );
      const hasDeletedIncome = incomes.length < incomeIds.length;
      expect(hasDeletedIncome || leftover <= sumAmounts(incomes)).toBe(true);
    }
  });
});

test('the leftovers of all periods account for every cent of the balance', () => {
  assertInvariant((builder) => {
    const { ledger, today } = builder;
    const summaries = listRecentPeriods(ledger, today, Infinity).map((period) =>
      summarizePeriod(ledger, period),
    );
    const unpaidBills = summaries
      .flatMap(({ occurrences }) => occurrences)
      .filter(({ status }) => status === 'unpaid');
    const transfers = listGoalMovements(ledger).filter(
      ({ kind }) => kind === 'deposit' || kind === 'withdrawal',
    );

    expect(getBalanceToday(builder)).toBe(
      sumBy(summaries, (summary) => summary.leftoverAfterSpending) +
        sumAmounts(unpaidBills) -
        sumAmounts(transfers),
    );
  });
});

test('deleting a goal raises the balance by exactly what it holds', () => {
  assertInvariant((builder) => {
    const [{ goal, saved }] = listGoalStates(builder.ledger);
    const balance = getBalanceToday(builder);
    builder.commit(deleteGoal, goal.id);

    expect(getBalanceToday(builder)).toBe(balance + saved);
  });
});

test('one run of the automatic close leaves nothing to close', () => {
  assertInvariant(({ ledger, today }) => {
    expect(closeEndedPeriods(ledger, undefined, { today })).toEqual({});
  });
});
