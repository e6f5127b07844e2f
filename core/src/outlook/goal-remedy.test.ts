import {
  createBuilder,
  getDateIn,
  getOutlook,
} from '../../../test/support/outlook-ledgers';
import { applyRemedy, listRemedies } from './remedies';
import { findTightAlert } from './tight-alert';

/** The balance falls to 40, which is 60 under the threshold. */
function createTightLedger(startingAmount) {
  const builder = createBuilder(200_00);
  builder.addBill(160_00, getDateIn(5));
  builder.addGoal(5000_00, {
    startingAmount,
    isStartingAmountInBalance: false,
  });
  return builder;
}

const findGoalRemedy = (builder) =>
  listRemedies(builder.ledger, getOutlook(builder)).find(
    ({ kind }) => kind === 'takeFromGoal',
  );

test('takes only the shortfall', () => {
  expect(findGoalRemedy(createTightLedger(800_00))).toMatchObject({
    amount: 60_00,
    remainingSavings: 740_00,
    clearsAlert: true,
  });
});

test('applying it clears the alert', () => {
  const builder = createTightLedger(800_00);
  builder.commit(applyRemedy, findGoalRemedy(builder));

  expect(findTightAlert(getOutlook(builder))).toBeNull();
});

test('a goal that holds too little only eases the alert', () => {
  expect(findGoalRemedy(createTightLedger(25_00))).toMatchObject({
    lowestBalance: 65_00,
    clearsAlert: false,
  });
});

test('an empty goal is not offered', () => {
  expect(findGoalRemedy(createTightLedger(0))).toBeUndefined();
});
