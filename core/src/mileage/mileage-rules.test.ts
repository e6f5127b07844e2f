import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  distanceInputSchema,
  mileageRateInputSchema,
  repeatLastTrip,
  updateMileageYear,
} from './mileage-rules';

const getErrorMessage = (schema, text) =>
  schema.safeParse(text).error?.issues[0].message;

test.each([
  ['12.5', 12_50],
  ['12,5', 12_50],
  ['1,200', 1200_00],
])('the distance "%s" is %d hundredths of a mile', (text, expected) => {
  expect(distanceInputSchema.parse(text)).toBe(expected);
});

test.each([
  ['', 'Enter the miles you drove'],
  ['0', 'Enter more than 0 miles'],
  ['far', 'Enter miles as a number, such as 12.5'],
  ['100000', 'Enter up to 99,999 miles'],
])('the distance "%s" is rejected', (text, expected) => {
  expect(getErrorMessage(distanceInputSchema, text)).toBe(expected);
});

test('a rate typed in dollars is rejected', () => {
  expect(getErrorMessage(mileageRateInputSchema, '0.76')).toMatch(
    'cents a mile',
  );
});

test('repeatLastTrip copies the latest trip to today', () => {
  const builder = new LedgerBuilder('2027-03-10');
  builder.addTrip(18_00, { date: '2027-03-08', purpose: 'Studio' });
  builder.addTrip(5_00, { date: '2027-01-02', purpose: 'Bank' });
  builder.commit(repeatLastTrip);
  expect(builder.ledger.trips.slice(1)).toMatchObject([
    { date: '2027-03-08', distance: 18_00, purpose: 'Studio' },
    { date: '2027-03-10', distance: 18_00, purpose: 'Studio' },
  ]);
});

test('choosing a method keeps the custom rate', () => {
  const builder = new LedgerBuilder('2027-03-10');
  builder.commit(updateMileageYear, { taxYear: 2027, customRate: 78_00 });
  builder.commit(updateMileageYear, { taxYear: 2027, method: 'actual' });
  expect(builder.ledger.mileageYears).toMatchObject([
    { customRate: 78_00, method: 'actual' },
  ]);
});
