import { createOfx, readFixture } from '../../../../test/support/statements';
import { readStatement } from './read-statement';

const INCOME = '2026-11-02 115000';
const PURCHASE = '2026-11-04 -5999';
const TRANSFER = '2026-11-16 -50000 transfer';
const CARD_PAYMENT = '2026-11-16 50000 transfer';

function formatRow({ date, amount, fee, isTransfer, isRefund }) {
  return [
    date,
    amount,
    fee && `fee ${fee}`,
    isTransfer && 'transfer',
    isRefund && 'refund',
  ]
    .filter(Boolean)
    .join(' ');
}

describe('CSV exports', () => {
  test.each([
    ['amex', [CARD_PAYMENT, PURCHASE]],
    ['apple-card', [CARD_PAYMENT, PURCHASE]],
    ['bank-of-america', [INCOME, PURCHASE, TRANSFER]],
    ['capital-one-360', ['2026-11-14 -5999', INCOME]],
    ['capital-one-card', [CARD_PAYMENT, PURCHASE]],
    ['chase-card', [CARD_PAYMENT, '2026-11-09 1240 refund', PURCHASE]],
    ['chase-checking', [TRANSFER, PURCHASE, INCOME]],
    ['citi', [CARD_PAYMENT, PURCHASE]],
    ['discover', [PURCHASE, CARD_PAYMENT]],
    ['mercury', [PURCHASE, INCOME]],
    ['paypal', [`${INCOME} fee 4063`, '2026-11-16 -110937 transfer']],
    ['quickbooks-self-employed', [PURCHASE, INCOME]],
    ['stripe', [`${INCOME} fee 3365`, '2026-11-16 -111635 transfer']],
    ['upwork', ['2026-11-16 -103500 transfer', '2026-11-02 -11500', INCOME]],
    ['venmo', [INCOME, TRANSFER]],
    ['wells-fargo', [TRANSFER, PURCHASE, INCOME]],
    ['wells-fargo-header', [PURCHASE, INCOME]],
    ['ynab', [TRANSFER, PURCHASE, INCOME]],
  ])('reads %s with no question or problem', (name, expectedRows) => {
    const statement = readStatement(readFixture(`${name}.csv`));
    expect(statement.rows.map(formatRow)).toEqual(expectedRows);
    expect(statement).toMatchObject({ problems: [], questions: [] });
  });

  test('lists a pending row as skipped', () => {
    expect(readStatement(readFixture('paypal.csv')).skipped).toMatchObject([
      { line: 3, message: 'Marked “pending” in the file' },
    ]);
  });

  test('skips a PayPal authorization, which its payment repeats', () => {
    const { rows } = readStatement(
      'Date,Name,Type,Status,Gross,Fee,Transaction ID\n' +
        '11/14/2026,FontShop,General Authorization,Completed,-40.00,0.00,A1',
    );
    expect(rows).toEqual([]);
  });

  test('takes the tag from QuickBooks Self-Employed', () => {
    const { rows } = readStatement(readFixture('quickbooks-self-employed.csv'));
    expect(rows.map(({ tag }) => tag)).toEqual(['personal', 'business']);
  });

  test('adds the fee back to a Venmo total to get the gross', () => {
    const { rows } = readStatement(
      'Datetime,Type,Note,From,To,Amount (total),Amount (fee)\n' +
        '2026-11-02T18:20:05,Payment,Logo,Ana,Sam,+ $98.00,- $2.00',
    );
    expect(rows).toMatchObject([
      { amount: 100_00, fee: 2_00, counterparty: 'Ana' },
    ]);
  });

  test('reads the refunded column of a Stripe payment as money out', () => {
    const { rows } = readStatement(
      'id,Created (UTC),Amount,Amount Refunded,Fee,Status\n' +
        'ch_1,2026-11-02 10:00,100.00,40.00,3.20,Paid',
    );
    expect(rows.map(({ amount }) => amount)).toEqual([100_00, -40_00]);
  });
});

describe('transfer detection', () => {
  const isTransfer = (description) =>
    readStatement(`Date,Description,Amount\n2026-11-02,${description},-1.00`)
      .rows[0].isTransfer;

  test.each([
    'CHASE CREDIT CRD AUTOPAY PPD ID: 4760039224',
    'AMERICAN EXPRESS ACH PMT M4410',
    'DISCOVER E-PAYMENT 7702',
    'Payment to Chase card ending in 7702',
    'Transfer to High Yield Savings',
  ])('marks %s', (description) => {
    expect(isTransfer(description)).toBe(true);
  });

  test.each([
    'STRIPE TRANSFER ST-A1B2',
    'WIRE TRANSFER FROM ACME ACCOUNT 12',
    'T-MOBILE AUTOPAY',
    'CAPITAL ONE AUTO FINANCE CARPAY',
    'Zelle Transfer to Ana Ruiz',
  ])('does not mark %s', (description) => {
    expect(isTransfer(description)).toBe(false);
  });
});

describe('OFX', () => {
  test('reads SGML with entities', () => {
    const text = createOfx([
      'a1,20261104120000,B&amp;H&apos;S CAF&#201;,-59.9900',
    ]);
    expect(readStatement(text).rows).toMatchObject([
      {
        date: '2026-11-04',
        amount: -59_99,
        description: "B&H'S CAFÉ",
        externalId: 'a1',
        currency: 'USD',
      },
    ]);
  });

  test('reads XML with CDATA, and the memo where there is no name', () => {
    const text = `<?xml version="1.0"?><OFX><STMTTRN>
      <DTPOSTED>20261104</DTPOSTED><TRNAMT>-5,50</TRNAMT>
      <MEMO><![CDATA[Tea & <cake> ]]></MEMO></STMTTRN></OFX>`;
    expect(readStatement(text).rows).toMatchObject([
      { amount: -5_50, description: 'Tea & <cake>' },
    ]);
  });

  test('gives each row the currency of its own account', () => {
    const text =
      createOfx(['1,20261104,A,-1.00']) +
      createOfx(['1,20261104,A,-1.00'], { currency: 'EUR' });
    expect(readStatement(text).rows.map(({ currency }) => currency)).toEqual([
      'USD',
      'EUR',
    ]);
  });

  test('reports an unreadable transaction with its line', () => {
    const text = createOfx(['1,20261104,A,-1.00', '2,20261304,B,-2.00']);
    expect(readStatement(text).problems).toMatchObject([
      { line: 4, message: '“20261304” is not a date' },
    ]);
  });
});
