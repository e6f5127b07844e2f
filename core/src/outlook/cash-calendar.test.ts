import {
  addPastIncomes,
  createBuilder,
  getDateIn,
  getOutlook,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { markOccurrencePaid, overrideOccurrence } from '../bills';
import { createPaySchedule } from '../periods';
import { listCashCalendarDays } from './cash-calendar';

const findDay = (builder, date) =>
  listCashCalendarDays(builder.ledger, getOutlook(builder), '2027-01').find(
    (day) => day.date === date,
  );

test('a past day has its markers and no projection', () => {
  const builder = createBuilder(500_00);
  builder.addIncome(100_00, { date: getDateIn(-3) });

  expect(findDay(builder, getDateIn(-3))).toMatchObject({
    hasPay: true,
    hasBill: false,
    projection: null,
  });
});

test('an overdue bill marks its due date and today', () => {
  const builder = createBuilder(500_00);
  builder.addBill(100_00, getDateIn(-3));

  const markers = [getDateIn(-3), TODAY].map(
    (date) => findDay(builder, date).hasBill,
  );

  expect(markers).toEqual([true, true]);
});

test('a skipped bill is listed without a marker', () => {
  const builder = createBuilder(500_00);
  const billId = builder.addBill(100_00, getDateIn(3));
  builder.commit(overrideOccurrence, {
    billId,
    cycle: 0,
    changes: { isSkipped: true },
  });

  expect(findDay(builder, getDateIn(3))).toMatchObject({
    hasBill: false,
    recordedOccurrences: [{ status: 'skipped' }],
  });
});

test('a bill paid on its due date is listed once', () => {
  const builder = createBuilder(500_00);
  const billId = builder.addBill(100_00, TODAY);
  builder.commit(markOccurrencePaid, { billId, cycle: 0 });

  expect(findDay(builder, TODAY)).toMatchObject({
    recordedOccurrences: [{ status: 'paid' }],
    recordedTransactions: [],
  });
});

test('a scheduled pay date is marked even without a usual amount', () => {
  const builder = createBuilder(500_00, {
    payMode: 'schedule',
    paySchedule: createPaySchedule('weekly', getDateIn(1)),
  });

  expect(findDay(builder, getDateIn(8))).toMatchObject({
    hasPay: true,
    hasUncountedPay: true,
  });
});

test('the projected date of irregular income is marked but not counted', () => {
  const builder = createBuilder(500_00);
  addPastIncomes(builder, 900_00, [37, 32, 22, 2]);

  expect(findDay(builder, getDateIn(8))).toMatchObject({
    hasUncountedPay: true,
    projection: { balance: 500_00 },
  });
});
