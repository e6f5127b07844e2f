import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import {
  createBankCsv,
  importText,
  reviewText,
} from '../../../../test/support/statements';
import { deleteBill, listOccurrences } from '../../bills';

const createCharges = (name, ...charges) =>
  charges.map((charge) => `2026-${charge.replace(' ', `,${name},-`)}`);
const STREAMING = createCharges(
  'STREAMBOX',
  '08-12 15.49',
  '09-12 15.49',
  '10-13 15.49',
);

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-11-20');
});

const listOffers = (lines) =>
  reviewText(builder, createBankCsv(...lines)).billOffers;

test('a monthly charge is offered, next due after today', () => {
  expect(listOffers(STREAMING)).toMatchObject([
    { amount: 15_49, recurrence: 'monthly', nextDue: '2026-12-13' },
  ]);
});

test('a monthly charge that varies is offered at its latest amount', () => {
  const lines = createCharges(
    'CITY POWER',
    '09-05 110.00',
    '10-05 131.00',
    '11-05 124.00',
  );
  expect(listOffers(lines)).toMatchObject([{ amount: 124_00 }]);
});

test('a subscription is found among other purchases from its payee', () => {
  const lines = [...STREAMING, ...createCharges('STREAMBOX', '09-20 3.99')];
  expect(listOffers(lines)).toMatchObject([{ amount: 15_49 }]);
});

test('weekly shopping is not offered', () => {
  const lines = createCharges(
    'MARKET',
    '10-24 81.00',
    '10-31 77.10',
    '11-07 85.25',
    '11-14 80.00',
  );
  expect(listOffers(lines)).toEqual([]);
});

test('a charge that stopped before the statement ends is not offered', () => {
  expect(listOffers([...STREAMING, '2026-11-19,Deli,-9.00'])).toEqual([]);
});

test('a charge that already has a bill is not offered', () => {
  builder.addBill(15_49, '2026-12-12', { name: 'Streambox' });
  expect(listOffers(STREAMING)).toEqual([]);
});

test('a charge whose bill was accepted and then deleted is not offered again', () => {
  const earlierCharges = createCharges(
    'STREAMBOX',
    '06-12 15.49',
    '07-12 15.49',
  );
  builder.today = '2026-07-20';
  importText(builder, createBankCsv(...earlierCharges), ({ billOffers }) => ({
    acceptedBillIds: new Set([billOffers[0].id]),
  }));
  builder.commit(deleteBill, builder.ledger.bills[0].id);
  builder.today = '2026-11-20';
  expect(listOffers(STREAMING)).toEqual([]);
});

function acceptOffer() {
  importText(builder, createBankCsv(...STREAMING), ({ billOffers }) => ({
    acceptedBillIds: new Set([billOffers[0].id]),
  }));
  return listOccurrences(builder.ledger, {
    start: '2026-01-01',
    end: '2026-12-31',
  }).map(({ dueDate, status }) => `${dueDate} ${status}`);
}

test('an accepted offer is paid through today, past the end of its statement', () => {
  expect(acceptOffer()).toEqual([
    '2026-08-12 paid',
    '2026-09-12 paid',
    '2026-10-13 paid',
    '2026-11-13 paid',
    '2026-12-13 unpaid',
  ]);
});

test('an accepted offer skips a due date whose expense is already in the ledger', () => {
  builder.addExpense(15_49, { date: '2026-11-12' });

  expect(acceptOffer().slice(2)).toEqual([
    '2026-10-13 paid',
    '2026-12-13 unpaid',
  ]);
});
