import {
  createManualBuilder,
  createWeeklyBuilder,
  getState,
  openAppOn,
  START_DATE,
} from '../../../test/support/goal-ledgers';
import { MAX_AMOUNT } from '../money';
import { closePeriod } from './close-rules';
import { forecastGoal } from './goal-forecast';

const getForecast = (builder) =>
  forecastGoal(builder.ledger, getState(builder, 'goal'), builder.today);

/** A goal of 1,000 whose share of the first period is 100. */
function createSaver(overrides = {}, builder = createWeeklyBuilder()) {
  builder.addGoal(1000_00, { id: 'goal', ...overrides });
  builder.addIncome(200_00);
  return builder;
}

const TENTH_WEEK_END = '2027-05-09';

test('uses the preview as the pace before the first close', () => {
  expect(getForecast(createSaver())).toEqual({
    kind: 'onPace',
    reachDate: TENTH_WEEK_END,
  });
});

test('uses the preview as the pace while every close has been empty', () => {
  const builder = createWeeklyBuilder();
  builder.addGoal(1000_00, { id: 'goal' });
  openAppOn(builder, '2027-03-08');
  builder.addIncome(200_00);

  expect(getForecast(builder).reachDate).toBe('2027-05-16');
});

test('a period that allocates nothing halves the pace', () => {
  const builder = createSaver();
  openAppOn(builder, '2027-03-15');

  expect(getForecast(builder).reachDate).toBe('2027-07-18');
});

test('closing early in Manual mode does not change the forecast', () => {
  const builder = createSaver({}, createManualBuilder());
  const forecast = getForecast(builder);
  builder.commit(closePeriod, { date: START_DATE });

  expect(getForecast(builder)).toEqual(forecast);
});

test('a deadline on the day of the last close is met', () => {
  const builder = createSaver({ deadline: TENTH_WEEK_END });

  expect(getForecast(builder).kind).toBe('onPace');
});

test('divides the rest over the closes before a nearer deadline', () => {
  const builder = createSaver({ deadline: '2027-03-31' });
  openAppOn(builder, '2027-03-08');

  expect(getForecast(builder)).toMatchObject({
    kind: 'behind',
    neededPerPeriod: 300_00,
  });
});

test('reports a deadline that has passed', () => {
  const builder = createSaver({ deadline: '2027-03-07' });
  openAppOn(builder, '2027-03-08');

  expect(getForecast(builder).kind).toBe('overdue');
});

test('gives no date for a target that is out of reach', () => {
  expect(getForecast(createSaver({ target: MAX_AMOUNT }))).toEqual({
    kind: 'unknown',
  });
});
